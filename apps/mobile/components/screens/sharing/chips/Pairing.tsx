import type { Problem } from "@equine/domain/common/refusal";
import { problemOf } from "@equine/sync/reporting";
import { useEffect, useRef, useState } from "react";
import { Card } from "@/components/commons/Card";
import { Button } from "@/components/commons/controls/Button";
import { Heading } from "@/components/commons/Heading";
import { ListRow } from "@/components/commons/lists/ListRow";
import { RowGroup } from "@/components/commons/lists/RowGroup";
import { Notice } from "@/components/commons/Notice";
import { PermissionNotice } from "@/components/commons/PermissionNotice";
import { Pill } from "@/components/commons/Pill";
import { Text } from "@/components/commons/Text";
import { useTexts, useWords } from "@/hooks/useWords";
import { chipLink } from "@/services/chips/link";
import { pairReader, useReader } from "@/services/chips/reader";
import type { ReaderDevice } from "@/services/chips/types";

const TEXTS = {
  none: ["Ningún lector vinculado", "No reader paired"],
  noneHint: [
    "Enciende el lector y búscalo. Se vincula una sola vez y después se conecta solo.",
    "Switch the reader on and search for it. You pair it once, and then it connects by itself.",
  ],
  connected: ["Conectado", "Connected"],
  connecting: ["Conectando…", "Connecting…"],
  ready: [
    "Pásalo por el cuello del caballo y se abrirá su ficha, estés en la pantalla que estés.",
    "Pass it over the horse's neck and its record opens, whichever screen you are on.",
  ],
  search: ["Buscar lector", "Search for a reader"],
  forget: ["Olvidar este lector", "Forget this reader"],
} as const;

export const Pairing = () => {
  const t = useTexts(TEXTS);
  const words = useWords();
  const { paired, isConnected, problem: linkProblem } = useReader();
  const [nearby, setNearby] = useState<Record<string, ReaderDevice>>({});
  const [searchProblem, setSearchProblem] = useState<Problem>();
  const searching = useRef<AbortController>(undefined);
  useEffect(() => () => searching.current?.abort(), []);

  function pair(device: ReaderDevice) {
    searching.current?.abort();
    setNearby({});
    pairReader(device);
  }
  async function search() {
    const { signal } = (searching.current = new AbortController());
    let hasFound = false;
    const list = (device: ReaderDevice) => {
      hasFound = true;
      if (!signal.aborted) setNearby((known) => (known[device.id] ? known : { ...known, [device.id]: device }));
    };
    setSearchProblem(undefined);
    try {
      const chosen = await chipLink.search(list, signal);
      if (chosen) pair(chosen);
      else if (!hasFound) setSearchProblem({ code: "reader_unreachable" });
    } catch (error) {
      setSearchProblem(problemOf(error, "pairing a chip reader"));
    }
  }

  const problem = isConnected ? undefined : (searchProblem ?? linkProblem);
  return (
    <>
      <Card tint={isConnected ? "mint" : "white"}>
        <Heading title={paired?.name ?? t("none")}>
          {paired && (
            <Pill
              tone={isConnected ? "good" : "watch"}
              icon={isConnected ? "bluetooth-connect" : "bluetooth"}
              label={t(isConnected ? "connected" : "connecting")}
            />
          )}
        </Heading>
        {(isConnected || !paired) && <Text colour="muted">{t(paired ? "ready" : "noneHint")}</Text>}
        {problem?.code === "permission_denied" ? (
          <PermissionNotice permission="bluetooth" />
        ) : (
          problem && <Notice tone="watch" text={words.problem(problem)} />
        )}
        {!isConnected && <Button kind="outline" icon="bluetooth" label={t("search")} onPress={search} />}
        {paired && <Button kind="plain" label={t("forget")} onPress={() => pairReader(undefined)} />}
      </Card>
      <RowGroup>
        {Object.values(nearby).map((device) => (
          <ListRow key={device.id} icon="bluetooth" title={device.name} onPress={() => pair(device)} />
        ))}
      </RowGroup>
    </>
  );
};
