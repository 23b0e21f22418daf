#!/bin/bash
# The SSH_ASKPASS program. ssh prefixes a server's own prompts with "(user@host)", so they match no pattern here.

prompt=$1

if [[ $prompt == "Enter passphrase for key '$PIPIT_SSH_KEY_PREFIX"* && -n $PIPIT_SSH_PASSPHRASE ]]; then
  printf '%s\n' "$PIPIT_SSH_PASSPHRASE"
  exit 0
fi

# ssh takes a fingerprint in place of "yes", and accepts the host only when its key matches.
if [[ $prompt == 'The authenticity of host '* && -n $PIPIT_SSH_HOST_FINGERPRINT ]]; then
  printf '%s\n' "$PIPIT_SSH_HOST_FINGERPRINT"
  exit 0
fi

# Without a terminal nobody can answer. The caller reads the prompt, with its fingerprint, from stderr.
if ! { exec 3<>/dev/tty; } 2>/dev/null; then
  printf '%s\n' "$prompt" >&2
  exit 1
fi

if [[ $prompt == *'(yes/no'* || $prompt == 'Please type '* ]]; then
  IFS= read -r -p "$prompt" answer <&3 2>&3 || exit 1
else
  IFS= read -r -s -p "$prompt" answer <&3 2>&3 || exit 1
  printf '\n' >&3
fi
printf '%s\n' "$answer"
