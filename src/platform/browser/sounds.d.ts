declare module '*.wav' {
  /** In the browser, an asset is its address. */
  const url: string;
  export default url;
}
