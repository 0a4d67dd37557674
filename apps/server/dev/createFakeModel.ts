import { delay } from 'es-toolkit';
import type { TextModel } from '../src/model/TextModel';

/** Keyed by the language's English name, as the app's prompts give it. */
const SAMPLE_TEXTS = {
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

function findSampleText(promptText: string): string | undefined {
  return Object.entries(SAMPLE_TEXTS).find(([languageName]) =>
    promptText.includes(`in ${languageName}`),
  )?.[1];
}

export function createFakeModel({ delayMs = 0 } = {}): TextModel {
  return {
    description: 'fake, answers with sample text',
    async generateText({ system, user }, signal) {
      await delay(delayMs, { signal });
      return findSampleText(system) ?? findSampleText(user) ?? SAMPLE_TEXTS.English;
    },
  };
}
