/** The countries that the tax agency accepts: `CountryType2` in its schema SuministroInformacion.xsd. */
export const COUNTRIES: readonly string[] = `
  AD AE AF AG AI AL AM AO AQ AR AS AT AU AW AZ BA BB BD BE BF BG BH BI BJ BM BN BO BQ BR BS BT BV BW BY BZ CA CC CD
  CF CG CH CI CK CL CM CN CO CR CU CV CW CX CY CZ DE DJ DK DM DO DZ EC EE EG ER ES ET FI FJ FK FM FO FR GA GB GD GE
  GG GH GI GL GM GN GQ GR GS GT GU GW GY HK HM HN HR HT HU ID IE IL IM IN IO IQ IR IS IT JE JM JO JP KE KG KH KI KM
  KN KP KR KW KY KZ LA LB LC LI LK LR LS LT LU LV LY MA MC MD ME MG MH MK ML MM MN MO MP MR MS MT MU MV MW MX MY MZ
  NA NC NE NF NG NI NL NO NP NR NU NZ OM PA PE PF PG PH PK PL PM PN PR PS PT PW PY QA QU RE RO RS RU RW SA SB SC SD
  SE SG SH SI SK SL SM SN SO SR SS ST SV SX SY SZ TC TD TF TG TH TJ TK TL TM TN TO TR TT TV TW TZ UA UG UM US UY UZ
  VA VC VE VG VI VN VU WF WS XB XG XN XU YE YT ZA ZM ZW
`
  .trim()
  .split(/\s+/);

/** The codes of Canarias, and of Ceuta and Melilla. They are part of Spain, and lie outside its VAT. */
export const SPAIN_OUTSIDE_VAT: readonly string[] = ["IC", "EA"];

/** Codes that people type, or that name a part of a country, and that the agency knows by another. */
const LISTED_AS: Record<string, string | undefined> = {
  UK: "GB",
  XI: "GB",
  EL: "GR",
  IC: "ES",
  EA: "ES",
  AX: "FI",
  SJ: "NO",
  GF: "FR",
  GP: "FR",
  MQ: "FR",
  BL: "FR",
  MF: "FR",
};

/** A party's country as the agency writes it. Older records may hold any two letters, so the result may be unlisted. */
export const countryOf = ({ country = "ES" }: { country?: string | undefined }): string =>
  LISTED_AS[country] ?? country;

export const hasListedCountry = (party: { country?: string | undefined }): boolean =>
  COUNTRIES.includes(countryOf(party));
