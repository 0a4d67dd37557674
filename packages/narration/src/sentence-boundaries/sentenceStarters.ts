import type { Language } from '@tour-guide/contracts';
import { createWordSet } from './createWordSet';

/** Function words, and a guide's usual verbs. They are not names, so a capital shows that a sentence starts. */
interface SentenceStarters {
  prepositions: ReadonlySet<string>;
  otherWords: ReadonlySet<string>;
}

const CASELESS_SCRIPT: SentenceStarters = { prepositions: new Set(), otherWords: new Set() };

export const SENTENCE_STARTERS: Record<Language, SentenceStarters> = {
  en: {
    prepositions:
      createWordSet(`In On At By For From To Of With Without After Before During Since Until Around
      About Between Over Under Above Below Beneath Behind Beside Beyond Across Along Among Through Despite`),
    otherWords:
      createWordSet(`The A An This That These Those I You He She It We They Its His Her Their Our Your
      My And But Or So Yet As If When While Where What Who Why How Although Though Because However There Here Then
      Now Today Later Soon Once Still Even Only Also Originally Eventually Finally Instead Inside Outside Nearby
      Many Most Much Some Each Every All Both Few No Not One Another Look Notice Imagine Take Walk Step Turn`),
  },
  es: {
    prepositions: createWordSet(
      'En A Al De Del Desde Hasta Hacia Entre Por Para Con Sin Sobre Bajo Tras Durante Según Alrededor Ya',
    ),
    otherWords:
      createWordSet(`El La Los Las Lo Un Una Uno Este Esta Estos Estas Esto Ese Esa Eso Su Sus Él Ella
      Ellos Se Le Y Pero Aunque Si Cuando Como Mientras No Aquí Allí Hoy Ahora Luego Después Antes Entonces Más
      Además También Así Aún Dentro Muchos Muchas Algunos Cada Todo Todos Es Era Fue Son Está Hay Tiene Mira Mire
      Observa Observe Fíjate Fíjese Imagina`),
  },
  fr: {
    prepositions: createWordSet(
      'En À Au Aux De Du Dès Depuis Vers Entre Dans Sur Sous Par Pour Avec Sans Après Avant Pendant Selon Devant Derrière Malgré',
    ),
    otherWords:
      createWordSet(`Le La Les L Un Une Des Ce Cet Cette Ces C Cela Son Sa Ses Leur Leurs Je Il Elle Ils
      Elles On Nous Vous Et Mais Or Si Quand Lorsque Comme Ici Aujourd Puis Ensuite Alors Ainsi Enfin Cependant
      Pourtant Plus Tout Tous Chaque Certains Regardez Levez Observez Remarquez Imaginez Admirez`),
  },
  de: {
    prepositions:
      createWordSet(`In Im An Am Auf Aus Bei Beim Mit Nach Seit Von Vom Vor Zu Zum Zur Um Ab Bis Für
      Durch Gegen Ohne Über Unter Hinter Neben Zwischen Während Wegen Trotz Laut Schon Bereits Erst`),
    otherWords:
      createWordSet(`Der Die Das Den Dem Des Ein Eine Einer Einem Einen Eines Dies Diese Dieser Dieses
      Diesen Diesem Ich Du Er Sie Es Wir Ihr Ihre Ihren Ihm Ihn Man Sein Seine Seinen Seinem Seiner Dessen Deren
      Und Aber Doch Denn Oder Als Wenn Weil Obwohl Nachdem Da Dass Wer Was Wie Wo Warum Hier Dort Heute Damals Dann
      Danach Später Zuvor Zunächst Nun Jetzt Noch Auch Nur Nicht So Dabei Daher Damit Dazu Dafür Daneben Darin
      Darüber Darunter Davon Deshalb Dennoch Trotzdem Allerdings Außerdem Zudem Seitdem Seither Inzwischen
      Schließlich Ursprünglich Besonders Innen Außen Oben Unten Links Rechts Viele Einige Manche Alle Jeder Jede
      Jedes Beide Kein Keine Schauen Sehen Achten Beachten Blicken Gehen Schau Achte`),
  },
  it: {
    prepositions: createWordSet(
      'In Nel Nell Nella Nei Negli A Al All Alla Da Dal Dall Dalla Di Su Sul Sulla Con Per Tra Fra Verso Intorno Attorno Dopo Prima Durante Fino Sotto Sopra Già',
    ),
    otherWords:
      createWordSet(`Il Lo La L I Gli Le Un Una Uno Questo Questa Questi Queste Quello Quella Ciò Lui Lei
      Egli Si Ci Ne E Ma Se Quando Come Mentre Non Qui Oggi Ora Poi Allora Così Anche Ancora Inoltre Tuttavia Più
      Molti Molte Alcuni Ogni Tutto Tutti È Era Fu Sono Ha Venne Guarda Guardate Osserva Osservate Notate Immagina`),
  },
  pt: {
    prepositions: createWordSet(
      'Em No Na Nos Nas De Do Da Ao À Por Pelo Pela Para Com Sem Desde Até Entre Sobre Sob Após Durante Cerca Já',
    ),
    otherWords:
      createWordSet(`O A Os As Um Uma Este Esta Estes Estas Esse Essa Isso Isto Seu Sua Seus Suas Eu Ele
      Ela Eles Elas Você E Mas Se Quando Como Embora Enquanto Não Aqui Ali Hoje Agora Depois Antes Então Mais Além
      Também Assim Ainda Porém Dentro Muitos Muitas Alguns Cada Todo Todos É Era Foi Está Há Tem Olhe Observe
      Repare Veja Imagine`),
  },
  nl: {
    prepositions: createWordSet(
      'In Op Aan Bij Met Na Sinds Vanaf Tot Rond Omstreeks Tussen Voor Door Uit Om Over Onder Boven Achter Naast Tijdens Volgens Al',
    ),
    otherWords:
      createWordSet(`De Het Een Dit Dat Deze Die Ik Je U Hij Zij Ze We Wij Men Zijn Haar Hun Er En Maar
      Want Of Als Toen Hoewel Omdat Wie Wat Waar Hoe Hier Daar Nu Vandaag Tegenwoordig Later Daarna Daarom Dan Ook
      Nog Toch Zo Pas Niet Binnen Buiten Links Rechts Veel Sommige Elke Alle Kijk Let Stel Loop`),
  },
  zh: CASELESS_SCRIPT,
  ja: CASELESS_SCRIPT,
  ko: CASELESS_SCRIPT,
};
