export * from "./export-file";
export * from "./fields";
export * from "./limits";
export * from "./records";
export * from "./catalog";
