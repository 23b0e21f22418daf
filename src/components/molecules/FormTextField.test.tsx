import { useForm } from '@tanstack/react-form';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { z } from 'zod';

import { createI18n } from '@/i18n/createI18n';

import { FormTextField } from './FormTextField';

const i18n = createI18n('en');
const schema = z.object({
  name: z.string().min(3, 'nameTooShort'),
  alias: z.string().min(1, 'aliasMissing'),
});

function TestForm({ formatError }: { formatError?: (message: string) => string }) {
  const form = useForm({ defaultValues: { name: '', alias: '' }, validators: { onChange: schema } });
  return (
    <I18nextProvider i18n={i18n}>
      <form.Field name="name">
        {(field) => <FormTextField field={field} label="Name" formatError={formatError} />}
      </form.Field>
      <form.Field name="alias">{(field) => <FormTextField field={field} label="Alias" />}</form.Field>
    </I18nextProvider>
  );
}

test('shows the error of an edited field', async () => {
  await render(<TestForm />);

  await fireEvent.changeText(screen.getByLabelText('Name'), 'a');

  expect(screen.getByText('nameTooShort')).toBeOnTheScreen();
});

test('hides the error of an untouched field', async () => {
  await render(<TestForm />);

  await fireEvent.changeText(screen.getByLabelText('Name'), 'a');

  expect(screen.queryByText('aliasMissing')).toBeNull();
});

test('passes the error through formatError', async () => {
  await render(<TestForm formatError={(message) => `translated ${message}`} />);

  await fireEvent.changeText(screen.getByLabelText('Name'), 'a');

  expect(screen.getByText('translated nameTooShort')).toBeOnTheScreen();
});
