/** An emoji keeps its own colours whatever the colour of the text, so red mode cannot draw one. */

/** Digits, #, * and the legal signs count as emoji too, but are plain until a selector follows. */
const EMOJI_RUN =
  /(?![\d#*©®™])\p{Emoji}(?:(?![\d#*©®™])\p{Emoji}|\u200D|[\u{E0020}-\u{E007F}])*/gu;
const EMOJI_SELECTOR = /\uFE0F|\u20E3/g;

/** A dot stands for each run of emoji, so that a name of nothing else still shows. */
export const withoutEmoji = (text: string) =>
  text.replace(EMOJI_SELECTOR, '').replace(EMOJI_RUN, '•');
