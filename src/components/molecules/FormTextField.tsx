import type { ComponentProps } from 'react';

import { TextField } from './TextField';

/** The part of a @tanstack/react-form field that a text input uses. */
type StringField = {
  state: { value: string; meta: { isTouched: boolean; errors: readonly unknown[] } };
  handleChange: (value: string) => void;
  handleBlur: () => void;
};

type Props = Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText' | 'onBlur'> & {
  field: StringField;
  /** Translates a validator's message, for schemas whose messages are error codes. */
  formatError?: (message: string) => string;
};

export function FormTextField({ field, formatError, error, ...props }: Props) {
  const { value, meta } = field.state;
  const message = meta.isTouched ? getErrorMessage(meta.errors[0]) : undefined;
  const validationError = message !== undefined && formatError ? formatError(message) : message;
  return (
    <TextField
      {...props}
      value={value}
      error={validationError ?? error}
      onChangeText={(text) => field.handleChange(text)}
      onBlur={() => field.handleBlur()}
    />
  );
}

/** A function validator returns a string; a schema validator returns an issue with a `message`. */
function getErrorMessage(error: unknown): string | undefined {
  if (typeof error === 'string') return error;
  if (typeof error === 'object' && error !== null && 'message' in error) return String(error.message);
  return undefined;
}
