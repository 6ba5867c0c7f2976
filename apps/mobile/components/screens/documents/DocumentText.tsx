import { readingOf } from "@equine/domain/documents/documentPaper";
import type { ClinicDocument } from "@equine/domain/documents/signing";
import type { Block } from "@equine/domain/paper/paper";
import { View } from "react-native";
import { Card } from "@/components/commons/Card";
import { Heading } from "@/components/commons/Heading";
import { Notice } from "@/components/commons/Notice";
import { Text } from "@/components/commons/Text";

const BlockView = ({ block }: { block: Block }) => {
  switch (block.type) {
    case "heading":
      return <Heading title={block.text} />;
    case "paragraph":
      return <Text>{block.text}</Text>;
    case "notice":
      return <Notice text={block.text} />;
    case "facts":
      return (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          {block.facts.map(({ label, lines }, column) => (
            <View key={column} className="min-w-[200px] flex-1">
              <Text variant="caption">{label}</Text>
              {lines.map((line, at) => (
                <Text key={at} variant={at ? "body" : "strong"}>
                  {line}
                </Text>
              ))}
            </View>
          ))}
        </View>
      );
    case "table":
      return block.sections.flatMap(({ rows }) => rows).map((cells, at) => <Text key={at}>{cells.join(" · ")}</Text>);
    default:
      return null;
  }
};

/** The document's whole text, from the same blocks as its PDF. */
export const DocumentText = ({ document }: { document: ClinicDocument }) => (
  <Card>
    {readingOf(document).map((block, at) => (
      <BlockView key={at} block={block} />
    ))}
  </Card>
);
