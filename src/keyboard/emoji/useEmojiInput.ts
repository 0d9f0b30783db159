import { useCallback, useMemo } from 'react';
import { EmojiIndex } from '../../engine/emoji/EmojiIndex';
import { useStore } from '../../hooks/useStore';
import { useKeyboardRuntime } from '../KeyboardRuntime';
import { useFeedback } from '../useFeedback';

const MAX_RECENT_COUNT = 32;

export function useEmojiIndex(): EmojiIndex {
  const { lexicons, services } = useKeyboardRuntime();
  const emojiVersion = useStore(services.host, state => state.emojiVersion);
  return useMemo(
    () => new EmojiIndex(lexicons, emojiVersion),
    [lexicons, emojiVersion],
  );
}

/** The returned function types an emoji and, where the field allows learning, adds it to the recent ones. */
export function useEmojiInsertion(): (emoji: string) => void {
  const { session, storage } = useKeyboardRuntime();
  const feedback = useFeedback();
  return useCallback(
    emoji => {
      const { searchText, field } = session.mode.getState();
      feedback.playKeyPress('character');
      if (searchText === null) {
        session.typeText(emoji);
      } else {
        session.insertSearchResult(emoji);
      }
      if (field.allowsLearning && !field.isSecure) {
        const recentEmoji = new Set([
          emoji,
          ...storage.settings.getState().recentEmoji,
        ]);
        storage.settings.updateSettings({
          recentEmoji: [...recentEmoji].slice(0, MAX_RECENT_COUNT),
        });
      }
    },
    [feedback, session, storage],
  );
}
