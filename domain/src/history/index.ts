export * from "./entries";
export * from "./exportFile";
export * from "./records";
export * from "./timestamps";
