/** The host of an http(s) `url`, without userinfo or "www.". */
export const getSiteName = (url: string) =>
  (url.split(/[/\\?#]/)[2] ?? url)
    .replace(/^.*@/, '')
    .toLowerCase()
    .replace(/^www\./, '');
