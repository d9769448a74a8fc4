interface TradeNames {
  tradeName: string;
  tradeNameArabic: string | null;
}

/** The Arabic name in Arabic text when the business has one, and otherwise the trade name. */
export function getTradeName(business: TradeNames, language: 'en' | 'ar'): string {
  return (language === 'ar' && business.tradeNameArabic) || business.tradeName;
}
