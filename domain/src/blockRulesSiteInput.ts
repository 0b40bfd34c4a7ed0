export type SiteInputError =
  'empty' | 'multipleSites' | 'missingSuffix' | 'invalid';

type SiteInputResult = { domain: string } | { error: SiteInputError };

const MAX_INPUT_LENGTH = 8_192;
const MAX_DOMAIN_LENGTH = 253;

const IGNORED_CHARACTERS = /[\p{Cf}"'“”‘’<>()[\]]/gu;
const SCHEME = /^https?:?\/+([^/?#@]*@)?/;
const LABEL = /^(?!-)[\p{L}\p{M}\d-]{1,63}$/u;
// The lookaheads keep `m.me` and `www.gov.uk` whole: the rest alone is a public suffix.
const ALIAS_PREFIX =
  /^(\*|www\d?|m|mobile)\.(?=.+\.)(?!(ac|co|com|edu|gov|net|org)\.\w\w$)/;

function splitWords(input: string): string[] {
  const text = input
    .normalize('NFKC')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replaceAll('。', '.');
  return text.match(/\S+/g) ?? [];
}

/** Returns more than one host for a list without spaces, such as `a.com,b.com`. */
function extractHosts(word: string): string[] {
  return word
    .replace(SCHEME, '')
    .replace(/[/?#].*/, '')
    .split(/[,;]/)
    .map(authority => authority.replace(/(:\d+)?[.!]?$/, ''))
    .filter(host => host !== '');
}

function parseHost(host: string): SiteInputResult {
  const domain = host.replace(ALIAS_PREFIX, '');
  const isValid =
    domain.length <= MAX_DOMAIN_LENGTH &&
    domain.split('.').every(label => LABEL.test(label)) &&
    !/\.(\d+|.)$/.test(domain);
  if (!isValid) return { error: 'invalid' };
  const hasSuffix = domain.replace(/^www\./, '').includes('.');
  return hasSuffix ? { domain } : { error: 'missingSuffix' };
}

/** Reduces a typed or pasted address to the domain to block, without `www.` or `m.`. */
export function parseSiteInput(input: string): SiteInputResult {
  if (input.length > MAX_INPUT_LENGTH) return { error: 'invalid' };
  const words = splitWords(input);
  if (words.length === 0) return { error: 'empty' };

  // Text from a share sheet has a title beside the link.
  const hasTitle = words.some(word => !word.includes('.'));
  const links = words.filter(word => SCHEME.test(word));
  const addresses = hasTitle && links.length > 0 ? links : words;
  const results = addresses.flatMap(extractHosts).map(parseHost);
  if (results.filter(result => 'domain' in result).length > 1) {
    return { error: 'multipleSites' };
  }
  const [result] = results;
  return result && results.length === 1 ? result : { error: 'invalid' };
}
