#!/bin/bash
# Usage: encrypt-key.sh <ssh-keygen> <output path> [ssh-keygen options]
# Encrypts the unencrypted private key in PIPIT_PRIVATE_KEY with the passphrase that stdin holds twice.
# ssh-keygen only rewrites a file in place, so it gets a FIFO, whose content never reaches the disk.

ssh_keygen=$1 output_path=$2
shift 2
fifo_path=$output_path.fifo
umask 077
mkfifo "$fifo_path" || exit

# Opening the FIFO for reading blocks until ssh-keygen reopens it to save the key.
(
  printf '%s' "$PIPIT_PRIVATE_KEY" >"$fifo_path"
  exec cat "$fifo_path" >"$output_path"
) &
relay_pid=$!

if ! "$ssh_keygen" -p -f "$fifo_path" "$@"; then
  kill "$relay_pid"
  exit 1
fi
wait "$relay_pid"
