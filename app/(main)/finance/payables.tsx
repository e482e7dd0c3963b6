import { EntryListScreen } from '@/components/finance/EntryListScreen';

export default function PayablesScreen() {
  return <EntryListScreen kind="payable" />;
}
