"""The interface to a language model, and its chat-completions implementation."""
