import { route } from "@/utils/route";

export const entryRoutes = {
  Welcome: route("welcome", async () => (await import("./WelcomeScreen")).WelcomeScreen),
  SignIn: route("sign-in", async () => (await import("./SignInScreen")).SignInScreen),
  SignUp: route("sign-up", async () => (await import("./SignUpScreen")).SignUpScreen),
  Recovery: route("recovery", async () => (await import("./RecoveryScreen")).RecoveryScreen),
};

/** Links that arrive by mail or WhatsApp, and privacy: they must open with or without an account or a clinic. */
export const openRoutes = {
  NewPassword: route<{ code?: string }>(
    "new-password/:code?",
    async () => (await import("./NewPasswordScreen")).NewPasswordScreen,
  ),
  Join: route<{ code?: string }>("join/:code?", async () => (await import("./JoinScreen")).JoinScreen),
  Privacy: route("privacy", async () => (await import("./PrivacyScreen")).PrivacyScreen),
  EraseAccount: route("account/delete", async () => (await import("./EraseAccountScreen")).EraseAccountScreen),
};

export const accountRoutes = {
  ChangePassword: route("account/password", async () => (await import("./ChangePasswordScreen")).ChangePasswordScreen),
  Devices: route("account/devices", async () => (await import("./DevicesScreen")).DevicesScreen),
};
