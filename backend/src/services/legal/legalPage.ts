/** Every string is constant HTML from this directory; none comes from a request. */
export interface LegalDocument {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
}

// Inline, which helmet's default policy allows, so a page needs no second request.
const STYLES = `
  :root {
    color-scheme: light dark;
    --background: #FBF9F5; --surface: #FFFFFF; --outline: #E6E0D6;
    --text: #29251F; --text-secondary: #6B645C; --primary: #1E6B57;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #181613; --surface: #26231F; --outline: #3A362F;
      --text: #F4F0E9; --text-secondary: #ABA398; --primary: #7CCBB0;
    }
  }
  * { margin: 0; }
  body { background: var(--background); color: var(--text); font: 1rem/1.6 system-ui, sans-serif; }
  main { max-width: 40rem; margin: auto; padding: 32px 20px 40px; }
  header { margin-bottom: 24px; }
  header p { color: var(--text-secondary); font-size: 1.125rem; }
  header strong, a { color: var(--primary); font-weight: 600; }
  h1 { margin: 4px 0 12px; font-size: 2rem; line-height: 1.2; letter-spacing: -0.02em; }
  h2 { font-size: 1.125rem; line-height: 1.3; }
  section { margin-bottom: 12px; padding: 20px; background: var(--surface); border: 1px solid var(--outline); border-radius: 20px; }
  section p { margin-top: 8px; }
  nav { display: flex; flex-wrap: wrap; justify-content: center; }
  a { padding: 12px; }
`;

function renderSection({
  heading,
  paragraphs,
}: LegalDocument['sections'][number]): string {
  const body = paragraphs.map(paragraph => `<p>${paragraph}</p>`).join('');
  return `<section><h2>${heading}</h2>${body}</section>`;
}

export function renderLegalPage({
  title,
  introduction,
  sections,
}: LegalDocument): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Reading Focus</title>
  <style>${STYLES}</style>
</head>
<body>
  <main>
    <header><strong>Reading Focus</strong><h1>${title}</h1><p>${introduction}</p></header>
    ${sections.map(renderSection).join('\n')}
    <nav><a href="terms">Terms of Use</a><a href="privacy">Privacy Policy</a></nav>
  </main>
</body>
</html>`;
}
