export * from "./catalog";
export * from "./errors";
export * from "./export-file";
export * from "./fields";
export * from "./limits";
export * from "./records";
export * from "./sign-in";
export * from "./sync";
