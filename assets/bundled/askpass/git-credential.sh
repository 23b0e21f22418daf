#!/bin/bash
# A Git credential helper (gitcredentials(7)). It answers from PIPIT_TOKEN_COUNT and
# PIPIT_TOKEN_{HOST,USERNAME,SECRET}_<index>, only over HTTPS and only for a token's own host.

[[ $1 == get ]] || exit 0

protocol='' host='' username=''
while IFS= read -r line && [[ -n $line ]]; do
  case $line in
    protocol=*) protocol=${line#*=} ;;
    host=*) host=${line#*=} ;;
    username=*) username=${line#*=} ;;
  esac
done
[[ $protocol == https ]] || exit 0

shopt -s nocasematch
selected_index=''
for ((index = 0; index < PIPIT_TOKEN_COUNT; index++)); do
  host_variable=PIPIT_TOKEN_HOST_$index
  username_variable=PIPIT_TOKEN_USERNAME_$index
  [[ ${host%:443} == "${!host_variable}" ]] || continue
  # The host's first token is the default. A user name in the URL selects that user's token.
  if [[ -z $selected_index || $username == "${!username_variable}" ]]; then selected_index=$index; fi
done
[[ -n $selected_index ]] || exit 0

username_variable=PIPIT_TOKEN_USERNAME_$selected_index
secret_variable=PIPIT_TOKEN_SECRET_$selected_index
printf 'username=%s\npassword=%s\n' "${!username_variable}" "${!secret_variable}"
