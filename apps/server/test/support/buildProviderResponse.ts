export type FinishReason = 'stop' | 'length' | 'content-filter';

function buildAnthropicMessage(text: string, finishReason: FinishReason): object {
  return {
    type: 'message',
    id: 'msg_1',
    role: 'assistant',
    content: [{ type: 'text', text }],
    stop_reason: { stop: 'end_turn', length: 'max_tokens', 'content-filter': 'refusal' }[finishReason],
    usage: { input_tokens: 10, output_tokens: 10 },
  };
}

function buildOpenAiResponse(text: string, finishReason: FinishReason): object {
  const reason = { stop: null, length: 'max_output_tokens', 'content-filter': 'content_filter' }[
    finishReason
  ];
  const content = [{ type: 'output_text', text, annotations: [] }];
  return {
    id: 'resp_1',
    output: [{ type: 'message', id: 'msg_1', role: 'assistant', content }],
    incomplete_details: reason && { reason },
    usage: { input_tokens: 10, output_tokens: 10 },
  };
}

function buildChatCompletion(text: string, finishReason: FinishReason): object {
  const message = { role: 'assistant', content: text };
  return {
    id: 'chatcmpl_1',
    choices: [{ index: 0, message, finish_reason: finishReason.replace('-', '_') }],
    usage: { prompt_tokens: 10, completion_tokens: 10 },
  };
}

/** Returns a successful response in the format of the provider API that `path` belongs to. */
export function buildProviderResponse(path: string, text: string, finishReason: FinishReason): object {
  switch (path) {
    case '/v1/messages':
      return buildAnthropicMessage(text, finishReason);
    case '/v1/responses':
      return buildOpenAiResponse(text, finishReason);
    default:
      return buildChatCompletion(text, finishReason);
  }
}
