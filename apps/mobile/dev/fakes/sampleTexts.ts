import type { Language } from '@tour-guide/contracts';

interface SampleText {
  /** How prompts name the language. */
  englishName: string;
  /** Three paragraphs of two sentences each. */
  paragraphs: string[];
  answer: string;
}

export const SAMPLE_TEXTS: Record<Language, SampleText> = {
  en: {
    englishName: 'English',
    paragraphs: [
      'This is a sample story. Its text is fixed, so it is the same for every sight.',
      'A real story starts with what you can see from where you stand. It goes on to tell who built the place, and what has happened here since.',
      'It ends with one detail that most visitors walk past. After that, you can ask a question.',
    ],
    answer: 'This is a sample answer. A real one replies to your question.',
  },
  es: {
    englishName: 'Spanish',
    paragraphs: [
      'Esta es una historia de ejemplo. Su texto es fijo, así que es la misma para todos los lugares.',
      'Una historia real empieza por lo que ves desde donde estás. Luego cuenta quién construyó el lugar y qué ha ocurrido aquí desde entonces.',
      'Termina con un detalle que casi todos pasan por alto. Después puedes hacer una pregunta.',
    ],
    answer: 'Esta es una respuesta de ejemplo. Una real contesta a tu pregunta.',
  },
  fr: {
    englishName: 'French',
    paragraphs: [
      'Ceci est un exemple de récit. Son texte est fixe, il est donc le même pour tous les lieux.',
      'Un vrai récit commence par ce que vous avez sous les yeux. Il raconte ensuite qui a bâti ce lieu et ce qui s’y est passé depuis.',
      'Il se termine par un détail qui échappe à la plupart des visiteurs. Vous pouvez alors poser une question.',
    ],
    answer: 'Ceci est un exemple de réponse. Une vraie réponse traite de votre question.',
  },
  de: {
    englishName: 'German',
    paragraphs: [
      'Dies ist eine Beispielgeschichte. Ihr Text steht fest und ist für jede Sehenswürdigkeit gleich.',
      'Eine echte Geschichte beginnt mit dem, was du von deinem Standort aus siehst. Dann erzählt sie, wer den Ort erbaut hat und was seitdem hier geschehen ist.',
      'Sie endet mit einem Detail, an dem die meisten vorbeigehen. Danach kannst du eine Frage stellen.',
    ],
    answer: 'Dies ist eine Beispielantwort. Eine echte geht auf deine Frage ein.',
  },
  it: {
    englishName: 'Italian',
    paragraphs: [
      'Questa è una storia di esempio. Il testo è fisso, quindi è uguale per ogni luogo.',
      'Una storia vera comincia da ciò che vedi dal punto in cui ti trovi. Poi racconta chi ha costruito questo luogo e che cosa vi è accaduto da allora.',
      'Si chiude con un dettaglio che sfugge a quasi tutti. Dopo puoi fare una domanda.',
    ],
    answer: 'Questa è una risposta di esempio. Una vera risponde alla tua domanda.',
  },
  pt: {
    englishName: 'Portuguese',
    paragraphs: [
      'Esta é uma história de exemplo. O texto é fixo, por isso é igual para todos os lugares.',
      'Uma história real começa pelo que você vê de onde está. Depois conta quem construiu o lugar e o que aconteceu aqui desde então.',
      'Ela termina com um detalhe que quase ninguém nota. Em seguida, você pode fazer uma pergunta.',
    ],
    answer: 'Esta é uma resposta de exemplo. Uma real responde à sua pergunta.',
  },
  nl: {
    englishName: 'Dutch',
    paragraphs: [
      'Dit is een voorbeeldverhaal. De tekst ligt vast en is voor elke bezienswaardigheid hetzelfde.',
      'Een echt verhaal begint met wat je ziet vanaf de plek waar je staat. Daarna vertelt het wie dit heeft gebouwd en wat hier sindsdien is gebeurd.',
      'Het eindigt met een detail waar de meeste bezoekers aan voorbijlopen. Daarna kun je een vraag stellen.',
    ],
    answer: 'Dit is een voorbeeldantwoord. Een echt antwoord gaat in op je vraag.',
  },
  zh: {
    englishName: 'Chinese',
    paragraphs: [
      '这是一段示例故事。它的文字是固定的，每个景点的内容都一样。',
      '真正的故事会从你眼前的景象讲起。接着讲述是谁建造了这里，以及此后发生过什么。',
      '最后会提到一个多数游客都会错过的细节。听完之后，你可以提问。',
    ],
    answer: '这是一条示例回答。真正的回答会针对你的问题。',
  },
  ja: {
    englishName: 'Japanese',
    paragraphs: [
      'これはサンプルの物語です。文章は固定されていて、どの名所でも同じ内容です。',
      '実際の物語は、今いる場所から見えるものの話で始まります。続いて、誰がここを造り、その後何が起きたのかを語ります。',
      '最後に、多くの人が見過ごす見どころを一つ紹介します。そのあとで質問ができます。',
    ],
    answer: 'これはサンプルの回答です。実際の回答はあなたの質問に答えます。',
  },
  ko: {
    englishName: 'Korean',
    paragraphs: [
      '이것은 예시 이야기입니다. 정해진 글이라서 모든 명소에서 내용이 같습니다.',
      '실제 이야기는 지금 서 있는 곳에서 보이는 것부터 시작합니다. 이어서 누가 이곳을 지었고 그 뒤로 무슨 일이 있었는지 들려줍니다.',
      '마지막에는 대부분의 방문객이 지나치는 볼거리 하나를 소개합니다. 그다음에 질문할 수 있습니다.',
    ],
    answer: '이것은 예시 답변입니다. 실제 답변은 질문에 맞춰 답합니다.',
  },
};
