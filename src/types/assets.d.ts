/** Metro gives an imported font as the id of its asset. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
