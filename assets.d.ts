/// <reference types="expo/types" />

// Metro turns an imported asset into its registry number.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.db' {
  const assetId: number;
  export default assetId;
}
