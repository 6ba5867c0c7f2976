import type { VerifyAddress } from "@equine/domain/documents/verifyCode";
import { reporting } from "@equine/sync/reporting";
import { useEffect, useState } from "react";
import { useClinic } from "@/context/clinic";
import { knownVerifyAddress, refreshVerifyAddress } from "@/services/verifyAddress";

/** The address that the device knows, at once, and then the server's answer if there is signal. */
export function useVerifyAddress(): VerifyAddress | undefined {
  const { caller } = useClinic();
  const [address, setAddress] = useState<VerifyAddress>();
  useEffect(() => {
    const show = () => knownVerifyAddress().then(setAddress);
    // With no signal the known address stands.
    show()
      .then(() => refreshVerifyAddress(caller))
      .then(show)
      .catch(reporting("verification address"));
  }, [caller]);
  return address;
}

/** Learns the address while there is signal, before the first document is signed without it. */
export const VerifyAddressKeeper = () => {
  useVerifyAddress();
  return null;
};
