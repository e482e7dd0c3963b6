export const CURRENCIES = [
  ...(['CNY', 'USD', 'EUR', 'GBP', 'JPY', 'HKD', 'AUD', 'CAD', 'CHF', 'KRW', 'SGD', 'NZD'] as const),
  ...(['SEK', 'NOK', 'DKK', 'AED', 'RUB', 'INR', 'BDT', 'VND', 'TRY', 'MXN', 'BRL', 'ZAR'] as const),
];
