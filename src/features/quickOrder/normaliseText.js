// The code point of zero in Arabic, Persian and the Indian scripts from
// Devanagari to Malayalam. Each script's ten digits are consecutive.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
];
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const KEYCAP_NUMBER = /^((?:\d\ufe0f?\u20e3)+)/gm;
// The cross mark (U+274C) stays: it may cancel a line, or stand for "times".
const EMOJI = /[\ud800-\udfff\u2600-\u274b\u274d-\u27bf\u2b00-\u2bff]|\ufe0f/g;
const CHAT_EMPHASIS = /(^|\s)([*_])(\S|\S[^*_\n]*\S)\2(?=[\s,]|$)/gm;

const convertDigit = character => {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find(
    candidate => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero === undefined ? character : String(codePoint - zero);
};

/** Maps the digits, dashes and decoration of pasted text to plain equivalents. */
export const normaliseText = text =>
  text
    .normalize('NFKC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replaceAll('\0', '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u0660-\u0d6f]/g, convertDigit)
    .replace(/\u066b/g, '.')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[✕✖]/g, '×')
    .replace(/🚫|⛔/g, '❌')
    .replace(KEYCAP_NUMBER, keycaps => `${keycaps.replace(/\D/g, '')}) `)
    .replace(EMOJI, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(/(\s)\.(?=\d)/g, (match, space) => `${space}0.`)
    .replace(CHAT_EMPHASIS, '$1$3');
