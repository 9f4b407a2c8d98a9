// vite/client is not referenced, because its `*.png` type conflicts with the app's.
interface ImportMeta {
  env: { VITE_API_URL: string };
}

declare module '*?url' {
  const url: string;
  export default url;
}
