import {
  EMOJI_CATEGORIES,
  type EmojiCategory,
} from '../../engine/emoji/emojiFormat';
import type { EmojiIndex } from '../../engine/emoji/EmojiIndex';
import { MIN_TARGET_SIZE } from '../../styles/keyboardMetrics';

export const HEADING_HEIGHT = 22;

export type EmojiSectionId = 'recent' | EmojiCategory;

export interface EmojiRow {
  sectionId: EmojiSectionId;
  /** Empty in a section's heading. */
  emoji: readonly string[];
  /** From the top of the list, in points. */
  offset: number;
  height: number;
}

/** A heading and the rows of each section. Without recent emoji, their section is left out. */
export function buildEmojiRows(
  index: EmojiIndex,
  recentEmoji: readonly string[],
  columnCount: number,
): EmojiRow[] {
  const rows: EmojiRow[] = [];
  let offset = 0;
  function addRow(sectionId: EmojiSectionId, emoji: readonly string[]): void {
    const height = emoji.length === 0 ? HEADING_HEIGHT : MIN_TARGET_SIZE;
    rows.push({ sectionId, emoji, offset, height });
    offset += height;
  }
  function addSection(
    sectionId: EmojiSectionId,
    emoji: readonly string[],
  ): void {
    addRow(sectionId, []);
    for (let start = 0; start < emoji.length; start += columnCount) {
      addRow(sectionId, emoji.slice(start, start + columnCount));
    }
  }

  if (recentEmoji.length > 0) {
    addSection('recent', recentEmoji);
  }
  EMOJI_CATEGORIES.forEach(category =>
    addSection(category, index.listCategory(category)),
  );
  return rows;
}

/** The section at the top of a list that is scrolled by `scrollOffset` points. */
export function findSectionAt(
  rows: readonly EmojiRow[],
  scrollOffset: number,
): EmojiSectionId {
  const topRow = rows.find(
    row => row.offset + row.height > scrollOffset + HEADING_HEIGHT,
  );
  return (topRow ?? rows[rows.length - 1]).sectionId;
}
