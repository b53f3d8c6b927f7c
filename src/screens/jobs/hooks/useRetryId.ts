import { useRef } from 'react';
import uuid from 'react-native-uuid';

interface RetryIds {
  /** Returns the previous id while `content` is unchanged, so the hub can spot a retry. */
  getId: (content: unknown) => string;
  /** Call it after a success: the same content is then a new request. */
  resetId: () => void;
}

export function useRetryId(): RetryIds {
  const last = useRef<{ key: string; id: string }>(undefined);
  return {
    getId(content) {
      const key = JSON.stringify(content);
      if (last.current?.key !== key) {
        last.current = { key, id: uuid.v4() };
      }
      return last.current.id;
    },
    resetId() {
      last.current = undefined;
    },
  };
}
