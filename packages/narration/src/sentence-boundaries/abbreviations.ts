import type { Language } from '@tour-guide/contracts';
import { createWordSet } from './createWordSet';

/** Words are listed without their period. Initials and forms such as "U.S." are matched by rule instead. */
interface Abbreviations<Words> {
  /** Titles and other words that precede what they qualify, so they never end a sentence. */
  nonFinal: Words;
  /** Words that continue a sentence only when a number follows: "No. 10", but "She said no." */
  beforeNumber: Words;
  /** Words that occur both inside a sentence and at its end: "St. Paul", but "on Baker St." */
  ambiguous: Words;
}

/** A narration in any language quotes foreign names, so every language includes these. */
const INTERNATIONAL: Abbreviations<string> = {
  nonFinal: 'Mr Mrs Ms Prof Mme Mlle Mt Ste Sta Sto vs cf',
  beforeNumber: 'c ca no nr vol op fig p pp',
  ambiguous: 'St Dr Jr Co Inc Ltd Corp Bros Ave Blvd etc',
};

function createAbbreviations(words: Partial<Abbreviations<string>>): Abbreviations<ReadonlySet<string>> {
  const { nonFinal = '', beforeNumber = '', ambiguous = '' } = words;
  return {
    nonFinal: createWordSet(`${INTERNATIONAL.nonFinal} ${nonFinal}`),
    beforeNumber: createWordSet(`${INTERNATIONAL.beforeNumber} ${beforeNumber}`),
    ambiguous: createWordSet(`${INTERNATIONAL.ambiguous} ${ambiguous}`),
  };
}

export const ABBREVIATIONS: Record<Language, Abbreviations<ReadonlySet<string>>> = {
  en: createAbbreviations({
    nonFinal: `Messrs Rev Revd Fr Msgr Bp Sts Ss Hon Rt Pres Gov Sen Rep Gen Brig Col Maj Capt Cmdr Lt Lieut Sgt
      Cpl Pvt Adm Wm Geo Chas Thos approx incl esp viz v`,
    beforeNumber: 'b d r fl est nos ch Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec',
    ambiguous: 'Sr Esq Rd Sq Pl Ln Hwy Ft Pt Bldg Dept Univ',
  }),
  es: createAbbreviations({
    nonFinal: `sr sra srta sres dr dra Dña Dn Fr Mons Ntra Ntro Excmo Excma Ilmo Gral Cnel Tte Cap Pte Arq Ing Lic
      av avda Pza Ctra Col EE aprox ej`,
    beforeNumber: 's ss h n núm pág págs art',
    ambiguous: 'UU Ud Uds Vd Vds Cía Hnos',
  }),
  fr: createAbbreviations({
    nonFinal: 'MM Mgr Pr Gén av apr bd boul pl ex',
    beforeNumber: 'v env art chap janv févr avr juil oct nov déc',
    ambiguous: 'Cie Ch Ph Th',
  }),
  de: createAbbreviations({
    nonFinal: `hl Hr Fr Frhr Dipl Ing v n bzw ca sog ehem vgl inkl zzgl ggf evtl bspw insb geb gest verh gen gegr
      kath ev evang kgl königl kaiserl städt staatl dt frz franz engl ital lat griech röm span jap chin österr
      preuß bayer sächs nördl südl östl westl`,
    beforeNumber: 'rd Abb Abs Art Bd Jan Feb Apr Aug Sep Sept Okt Nov Dez',
    ambiguous: 'Jh Jhd Jhdt Jahrh Mio Mill Mrd Tsd Str Pl Hbf Std Min usw jun sen Joh Friedr Wilh Th',
  }),
  it: createAbbreviations({
    nonFinal: 'sig sigg dott prof arch ing avv on mons card gen cav Ss cfr es',
    beforeNumber: 'sec secc n pag art',
    ambiguous: 'SS ecc',
  }),
  pt: createAbbreviations({
    nonFinal:
      'sr sra srta srs dr dra prof profa Pe Fr Mons Exmo Exma Eng Arq Gen Gal Mal Cel Cap Ten Alm Pres Gov av Pç Pça aprox ex',
    beforeNumber: 'séc sécs n pág art',
    ambiguous: 'Cia Lda Ltda',
  }),
  nl: createAbbreviations({
    nonFinal: `dhr mevr mw mr dr drs prof ir ing ds mgr jhr burg v n ca bijv bv zgn zg resp incl excl ong nl evt
      vnl geb`,
    beforeNumber: 'blz art jan feb apr aug sep sept okt nov dec',
    ambiguous: 'enz jr sr mln mld Th Joh Jansz Pietersz Cornelisz Hendricksz Claesz Harmensz',
  }),
  zh: createAbbreviations({}),
  ja: createAbbreviations({}),
  ko: createAbbreviations({}),
};
