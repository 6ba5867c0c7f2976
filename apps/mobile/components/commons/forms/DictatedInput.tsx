import { withPhrase } from "@equine/domain/language/dictatedText";
import { useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { useHabits } from "@/context/habits";
import { usePreferences } from "@/context/preferences";
import { useLanguage, useTexts } from "@/hooks/useWords";
import type { DictationFailure } from "@/services/dictation/types";
import { Button } from "../controls/Button";
import { Input, type InputProps } from "../controls/Input";
import { Notice } from "../Notice";
import { PermissionNotice } from "../PermissionNotice";

const TEXTS = {
  dictate: ["Dictar", "Dictate"],
  stop: ["Dejar de dictar", "Stop dictating"],
  listening: ["Te escucho. Lo que digas se añade al final.", "Listening. What you say is added at the end."],
  unheard: ["No se ha oído nada. Prueba otra vez.", "Nothing was heard. Try again."],
  unavailable: [
    "Ahora no se puede dictar en este dispositivo. Usa el teclado.",
    "This device cannot take dictation now. Use the keyboard.",
  ],
  needsConsent: [
    "Este dispositivo no reconoce la voz por sí solo. Para dictar, tu voz se enviaría al fabricante del teléfono o del navegador, y haría falta cobertura.",
    "This device cannot recognise speech by itself. To dictate, your voice would be sent to the maker of the phone or browser, which needs a signal.",
  ],
  agree: ["Aceptar y dictar", "Agree and dictate"],
} as const;

const LOCALES = { es: "es-ES", en: "en-GB" };

/** A long text with a microphone. Speech is added to what is there, and the keyboard always works. */
export const DictatedInput = (input: InputProps & { value: string; onChangeText(text: string): void }) => {
  const t = useTexts(TEXTS);
  const locale = LOCALES[useLanguage()];
  const userId = usePreferences(({ account }) => account?.id ?? "");
  const [state, setState] = useState<"listening" | DictationFailure>();
  const stop = useRef<(() => void) | void>(undefined);
  const latest = useRef({ value: input.value, onChangeText: input.onChangeText });
  useEffect(() => void (latest.current = { value: input.value, onChangeText: input.onChangeText }));
  useEffect(() => () => stop.current?.(), []);

  const start = async () => {
    const { listen } = await import("@/services/dictation/dictation");
    setState("listening");
    stop.current = await listen({
      locale,
      mayLeaveDevice: useHabits.getState().remoteDictationUserIds.includes(userId),
      // Two phrases may arrive before the next render.
      onPhrase: (phrase) =>
        latest.current.onChangeText((latest.current.value = withPhrase(latest.current.value, phrase))),
      onEnd: (failure) => ((stop.current = undefined), setState(failure)),
    });
  };
  const agree = () => {
    useHabits.setState(({ remoteDictationUserIds }) => ({
      remoteDictationUserIds: [...remoteDictationUserIds, userId],
    }));
    return start();
  };
  const microphone = (
    <View className="self-end p-1">
      {state === "listening" ? (
        <Button iconOnly icon="stop" label={t("stop")} onPress={() => (stop.current?.(), setState(undefined))} />
      ) : (
        <Button iconOnly kind="outline" icon="microphone-outline" label={t("dictate")} onPress={start} />
      )}
    </View>
  );
  return (
    <>
      <Input multiline {...input} after={microphone} />
      {state === "denied" ? (
        <PermissionNotice permission="microphone" />
      ) : (
        state && <Notice tone={state === "listening" ? "info" : "watch"} text={t(state)} />
      )}
      {state === "needsConsent" && <Button kind="outline" label={t("agree")} onPress={agree} />}
    </>
  );
};
