/** An asset id on a phone, and a URL in a browser. */
declare module '*.ttf' {
  const source: number | string;
  export default source;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
