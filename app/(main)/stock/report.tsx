import { StockReportView } from '@/components/stock/StockReportView';

export default function StockReportScreen() {
  return <StockReportView />;
}
