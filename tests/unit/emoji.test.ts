import { expect, it } from 'vitest';
import { withoutEmoji } from '@/core/text/emoji';

it.each([
  ['Oak 🦌', 'Oak •'],
  ['🦌🐗', '•'],
  ['👨‍👩‍👧 ridge 👍🏽', '• ridge •'],
  ['🇸🇪 and 🏴󠁧󠁢󠁳󠁣󠁴󠁿', '• and •'],
  ['❤️ 1️⃣ ®️', '• 1 ®'],
])('%s is written without its pictures', (text, plain) => {
  expect(withoutEmoji(text)).toBe(plain);
});

it.each(['from NW 315° · N ↑ × #2 * © GeoNames', 'Hochsitz Süd', '鹿の森', 'क्‍ष'])(
  '%s stays as it is',
  (text) => expect(withoutEmoji(text)).toBe(text),
);
