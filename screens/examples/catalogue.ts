import examples from './examples.json';

export interface Example {
  id: string;
  topic: string;
  title: string;
  input: string;
}

export const EXAMPLES: readonly Example[] = examples;

/** In the order of their first example. */
export const TOPICS = [...new Set(EXAMPLES.map((example) => example.topic))];

export function formatTopic(topic: string): string {
  return topic[0].toUpperCase() + topic.slice(1);
}
