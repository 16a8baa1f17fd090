/** The text of a page's body, with one space between elements. Entities stay encoded. */
export function readText(html) {
  return html
    .slice(html.indexOf('<body'))
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}
