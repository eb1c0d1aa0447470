// The digit zero of each supported script that has digits of its own.
const ZERO_CODE_POINTS = [...'٠۰०০੦૦୦௦౦೦൦๐໐၀០'].map((zero) => zero.codePointAt(0));

function convertCharacter(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

export function convertDigitsToAscii(text) {
  return text.replace(/[\u0660-\u17E9]/g, convertCharacter);
}
