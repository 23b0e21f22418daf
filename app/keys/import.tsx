import { ImportKeyForm } from '@/components/organisms/signing/ImportKeyForm';

export default function ImportKeyScreen() {
  return <ImportKeyForm />;
}
