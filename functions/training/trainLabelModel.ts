import { writeFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { buildTermScores } from "./buildTermScores";
import { fitModel } from "./fitModel";
import { readEmbeddings } from "./readEmbeddings";
import { readExamples } from "./readExamples";

const VOCABULARY_SIZE = 50_000;
const MODEL_LABELLED_DIRECTORY = fileURLToPath(new URL("data", import.meta.url));
const OUTPUT_PATH = fileURLToPath(new URL("../src/label/weights/labelModel.json", import.meta.url));

function trainLabelModel(embeddingPath: string, publicDirectory: string): void {
  const examples = readExamples(publicDirectory, MODEL_LABELLED_DIRECTORY);
  const embeddings = readEmbeddings(embeddingPath, VOCABULARY_SIZE);
  console.log(`Extending the lexicons to ${embeddings.size} words`);
  const scoresByTerm = buildTermScores(embeddings, publicDirectory, MODEL_LABELLED_DIRECTORY);
  console.log(`Fitting ${scoresByTerm.size} terms to ${examples.length} examples`);
  const json = `${JSON.stringify(fitModel(examples, scoresByTerm, embeddings))}\n`;
  writeFileSync(OUTPUT_PATH, json);
  console.log(`Wrote ${json.length} bytes to ${OUTPUT_PATH}`);
}

const [embeddingPath, publicDirectory] = process.argv.slice(2);
if (embeddingPath && publicDirectory) {
  trainLabelModel(embeddingPath, publicDirectory);
} else {
  console.error("Usage: npm run train:labels -- <embeddings.json> <public data directory>");
  process.exitCode = 1;
}
