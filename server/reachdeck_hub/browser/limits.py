"""Limits of tabs, bookmarks and history. docs/browser.md lists them for users."""

MAX_URL_LENGTH = 8192
# A longer title or folder path is truncated. PostgreSQL indexes at most 2,704 bytes per entry.
MAX_TITLE_LENGTH = 500
MAX_FOLDER_LENGTH = 500
# The largest bookmarks file, so that one long title or URL in it never fails its import.
MAX_INPUT_TEXT_LENGTH = 5 * 1024 * 1024
MAX_QUERY_LENGTH = 200

MAX_TABS_PER_DEVICE = 20
MAX_BOOKMARKS_PER_IMPORT = 100_000
MAX_BOOKMARKS_PER_ACCOUNT = 200_000
MAX_FOLDERS_PER_ACCOUNT = 20_000
MAX_VISITS_PER_UPLOAD = 100
# Past this count the oldest items are deleted, so that recent history is never refused.
MAX_HISTORY_ITEMS_PER_ACCOUNT = 200_000
