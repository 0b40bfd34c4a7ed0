import { isUtf8 } from 'node:buffer';
import { json } from 'express';

export const parseJsonBody = json({
  limit: '2mb',
  // The decoder would replace each invalid byte with U+FFFD, and so corrupt a note silently.
  verify(_request, _response, body) {
    if (!isUtf8(body)) {
      throw new Error('its encoding must be UTF-8');
    }
  },
});
