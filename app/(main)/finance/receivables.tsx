import { EntryListScreen } from '@/components/finance/EntryListScreen';

export default function ReceivablesScreen() {
  return <EntryListScreen kind="receivable" />;
}
