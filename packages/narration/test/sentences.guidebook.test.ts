import { describe, expect, test } from 'vitest';
import { splitSentences } from '../src/sentences';

/** A vertical bar marks each expected boundary. */
const MARKED_TEXTS = {
  en: [
    "St. Paul's was built c. 1675 by Dr. Wren. |It is 111.3 m tall.",
    'The museum is on Baker St. |It opens at 9 a.m. every day.',
    'I. M. Pei designed the pyramid. |Critics hated it.',
    'The U.S. Capitol burned in 1814. |Rain saved its walls.',
    'In 27 B.C. Agrippa built a temple. |It burned in 80 A.D. |Hadrian rebuilt it.',
    'He lived at No. 10 for a year. |The king said no. |Parliament agreed.',
    'It was begun by Charles I. |His son finished it.',
    'Martin Luther King Jr. spoke here. |Gen. Grant and Lt. Col. Custer did not.',
    'The plaque reads "Look around you." |Can you find it? |Look down!',
    '"Who goes there?" the guard would call.',
    'The mason (b. 1410, d. 1466?) left a mark. |(It is on the left.) |Touch it.',
    'The tower rises 96 m. |Visitors climb 334 steps. |1859 is carved at the top.',
    'Wait… and listen. |The bell is silent... |Then it strikes.',
    '1. Face the gate.',
  ],
  es: [
    'El templo se fundó en el 27 a. C. y ardió en el s. III. |Hoy es una iglesia.',
    'Data del 19 a.C. |¿Ves la torre? |¡Mide 98 m!',
    'La iglesia de Ntra. Sra. del Pilar está en la Avda. América. |La pagó el Sr. Güell.',
    'Llegó de EE. UU. en 1920. |La encargó Carlos V. |Su hijo la terminó.',
  ],
  fr: [
    'Lutèce tombe en 52 av. J.-C. |Les Romains la rebâtissent.',
    'Vers 52 av. J.-C. César assiège la ville.',
    '« Paris vaut bien une messe. » |La phrase est une légende.',
    '« Quelle horreur ! » s’écrie M. Garnier. |Voyez-vous le dôme ? |Il est doré.',
    'La nef date du XIIe s. |Elle mesure env. 60 m.',
  ],
  de: [
    'St. Georg entstand im 13. Jahrhundert. |Friedrich II. kam am 3. Mai.',
    'Bauherr war Ludwig XIV. |Er zahlte ca. 3 Mio. Taler.',
    'Hier stehen z. B. Figuren des hl. Martin bzw. Georg.',
    'Um 15 v. Chr. Geborene kannten das Lager. |Es bestand bis 260 n. Chr. |Dann verfiel es.',
    'Der Turm stammt aus dem 14./15. Jh. |Die Spitze kam 1890. |Besucher lieben sie.',
    'Er rief: „Macht das Tor auf!“ |Niemand kam. |»Es ist zu spät.« |So endete es.',
    'Goethe wohnte im Haus Nr. 23. |Dort schrieb er.',
  ],
  it: [
    'Nel 27 a.C. Agrippa costruì il tempio. |Bruciò nell’80 d.C. |Adriano lo rifece.',
    "La chiesa di S. Maria risale al sec. XII. |È opera dell'arch. Fontana.",
    'La basilica dei SS. Apostoli fu voluta da Sisto V. |La facciata è più tarda.',
  ],
  pt: [
    'D. Manuel I fundou o mosteiro no séc. XVI. |A obra durou cem anos.',
    'A igreja de N. Sra. da Glória fica na Av. Central. |Repare nos azulejos.',
    'Foi erguido por D. João V. |O ouro veio do Brasil.',
  ],
  nl: [
    'P.J.H. Cuypers ontwierp o.a. Amsterdam Centraal. |Het opende ca. 1889.',
    "De toren is 112 m. |'s Avonds is hij verlicht.",
    'Het fort dateert van 47 n. Chr. |Later preekte ds. Voetius bij de zgn. Paradijspoort.',
  ],
  zh: [
    '故宫建于1420年。|它有多大？|约0.72平方公里！',
    '皇帝说：“这里很好。”|“天安”意为平安。',
    '皇帝说："这里很好。"|城门建成了。|"天安"意为平安。',
    '他在这里写下《怎么办？》一书。|请看……那就是书桌。',
    '这是St. Paul教堂!|请抬头看。',
  ],
  ja: [
    'この寺は778年に建てられました。|「清水の舞台」で有名です。',
    '彼は「絶景かな！」と叫びました。|高さは22.5メートルです。',
    '「ここが正門です。」|とても大きいでしょう？|見上げてください。',
  ],
  ko: [
    '경복궁은 1395년에 지어졌습니다. |높이는 12.5m입니다. |보이시나요?',
    '왕은 "아름답구나!" 하고 말했습니다. |I. M. 페이가 설계했습니다.',
  ],
};

describe.each(Object.entries(MARKED_TEXTS))('guidebook text in %s', (language, markedTexts) => {
  test.each(markedTexts)('%s', (markedText) => {
    const expectedTexts = markedText.split('|').map((text) => text.trim());

    const sentences = splitSentences(markedText.replaceAll('|', ''), language);

    expect(sentences.map(({ text }) => text)).toEqual(expectedTexts);
  });
});
