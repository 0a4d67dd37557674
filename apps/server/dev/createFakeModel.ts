import type { GenerateRequest } from '@tour-guide/contracts';
import { delay, unescape } from 'es-toolkit';
import type { TextModel } from '../src/model/TextModel';
import { selectExcerpt } from '../src/wikimedia/details/selectExcerpt';

/** Keyed by the language's English name, as the app's prompts give it. */
const SAMPLE_TEXTS: Record<string, string> = {
  English:
    'This is sample text from the development server. No language model wrote it.\n\nConnect a model to hear the real story of this place. Your questions will then get real answers too.',
  Spanish:
    'Este es un texto de ejemplo del servidor de desarrollo. No lo ha escrito ningún modelo de lenguaje.\n\nConecta un modelo para escuchar la verdadera historia de este lugar. Tus preguntas también tendrán respuestas reales.',
  French:
    'Ceci est un exemple de texte du serveur de développement. Aucun modèle de langage ne l’a écrit.\n\nConnectez un modèle pour entendre la véritable histoire de ce lieu. Vos questions recevront alors de vraies réponses.',
  German:
    'Dies ist ein Beispieltext des Entwicklungsservers. Kein Sprachmodell hat ihn geschrieben.\n\nVerbinde ein Modell, um die echte Geschichte dieses Ortes zu hören. Dann bekommen auch deine Fragen echte Antworten.',
  Italian:
    'Questo è un testo di esempio del server di sviluppo. Non è stato scritto da un modello linguistico.\n\nCollega un modello per ascoltare la vera storia di questo luogo. Anche le tue domande avranno risposte reali.',
  Portuguese:
    'Este é um texto de exemplo do servidor de desenvolvimento. Não foi escrito por um modelo de linguagem.\n\nConecte um modelo para ouvir a verdadeira história deste lugar. Suas perguntas também terão respostas reais.',
  Dutch:
    'Dit is een voorbeeldtekst van de ontwikkelserver. Hij is niet door een taalmodel geschreven.\n\nKoppel een model om het echte verhaal van deze plek te horen. Dan krijgen ook je vragen echte antwoorden.',
  Chinese:
    '这是来自开发服务器的示例文本。它不是由语言模型撰写的。\n\n连接模型后，即可收听这个地方的真实故事。你的问题也会得到真正的回答。',
  Japanese:
    'これは開発サーバーのサンプルテキストです。言語モデルが書いたものではありません。\n\nモデルを接続すると、この場所の本当の物語を聞くことができます。質問にも実際の回答が返るようになります。',
  Korean:
    '이것은 개발 서버의 샘플 텍스트입니다. 언어 모델이 작성한 글이 아닙니다.\n\n모델을 연결하면 이 장소의 진짜 이야기를 들을 수 있습니다. 질문에도 실제 답변이 제공됩니다.',
};

const ARTICLE_NOTICES: Record<string, string> = {
  English: 'No language model is connected, so here is the opening of the article on this sight.',
  Spanish:
    'No hay ningún modelo de lenguaje conectado, así que este es el comienzo del artículo sobre este lugar.',
  French: 'Aucun modèle de langage n’est connecté, voici donc le début de l’article sur ce lieu.',
  German: 'Es ist kein Sprachmodell verbunden, deshalb folgt der Anfang des Artikels über diesen Ort.',
  Italian: 'Nessun modello linguistico è collegato, quindi ecco l’inizio dell’articolo su questo luogo.',
  Portuguese:
    'Nenhum modelo de linguagem está conectado, por isso aqui está o início do artigo sobre este lugar.',
  Dutch: 'Er is geen taalmodel gekoppeld, dus hier volgt het begin van het artikel over deze plek.',
  Chinese: '尚未连接语言模型，下面是介绍这个地方的条目的开头部分。',
  Japanese: '言語モデルが接続されていないため、この場所の記事の冒頭をお読みします。',
  Korean: '언어 모델이 연결되어 있지 않아 이 장소에 관한 문서의 첫 부분을 읽어 드립니다.',
};

const MAX_OPENING_LENGTH = 1_200;

/** The sight's own article in the app's prompt. The article on a memorial's subject can follow it. */
const SIGHT_ARTICLE = /, about the sight:\n(.+?)\n(?:\nArticle "|<\/sources>)/s;

function findLanguageName(promptText: string): string | undefined {
  return Object.keys(SAMPLE_TEXTS).find((languageName) => promptText.includes(`in ${languageName}`));
}

function buildAnswer({ system, user }: GenerateRequest): string {
  const languageName = findLanguageName(system) ?? findLanguageName(user) ?? 'English';
  const opening = selectExcerpt(unescape(SIGHT_ARTICLE.exec(user)?.[1] ?? ''), MAX_OPENING_LENGTH);
  if (opening === '' || user.includes('<question>')) return SAMPLE_TEXTS[languageName];
  return `${ARTICLE_NOTICES[languageName]}\n\n${opening}`;
}

export function createFakeModel({ delayMs = 0 } = {}): TextModel {
  return {
    description: "fake, answers with the opening of the sight's article or with sample text",
    async generateText(prompt, signal) {
      await delay(delayMs, { signal });
      return buildAnswer(prompt);
    },
  };
}
