import { captureScreen } from '../support/screens';
import { chooseCsvFile } from '../support/spreadsheets';

function captureImport(name: string, subject: string, lines: string[], height?: number) {
  captureScreen(name, `/import?subject=${subject}`, {
    height,
    prepare: async (app, t) => {
      await chooseCsvFile(app, t('spreadsheets.chooseFile'), `${subject}.csv`, lines);
      await app.expectText(`${subject}.csv`);
    },
  });
}

captureScreen('import', '/import?subject=materials');
captureImport('import-materials', 'materials', [
  '编码,名称,类别,单位,期初库存,成本,货架',
  'F-1001,全棉珠地 藏青,面料,米,0,,A1',
  'F-3001,涤纶里布,面料,米,1200,6.5,A2',
  'T-3010,金属四合扣,辅料,个,8000,0.32,B4',
]);
captureImport('import-errors', 'materials', [
  'Code,Name,Kind,Unit,Opening stock',
  'F-1,Lining,cloth,m,',
  'F-2,Mesh,fabric,m,about 300',
  'F-3,Rib,fabric,m,40',
]);
captureImport(
  'import-orders',
  'orders',
  [
    'Style,Colour,S,M,L,XL,Total,Price',
    'P2701,Navy,500,1000,1000,500,3000,8.5',
    ',White,300,600,600,300,1900,8.5',
    'P2790,Red,200,400,400,200,1200,9.1',
  ],
  1350,
);
