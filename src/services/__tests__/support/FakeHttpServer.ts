interface RecordedRequest {
  /** The method and the path without its query, such as "PATCH /account". */
  route: string;
  body: unknown;
}

/** Replaces `fetch`. A route without a response fails like an unreachable server. */
export class FakeHttpServer {
  readonly requests: RecordedRequest[] = [];
  private readonly responses = new Map<string, { status: number; body: unknown }>();

  constructor() {
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((input) => this.handleRequest(input as Request));
  }

  setResponse(route: string, status: number, body?: unknown) {
    this.responses.set(route, { status, body });
  }

  private async handleRequest(request: Request) {
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const text = await request.text();
    this.requests.push({ route, body: text ? JSON.parse(text) : undefined });
    const response = this.responses.get(route);
    if (!response) throw new TypeError('Network request failed');
    return new Response(JSON.stringify(response.body), { status: response.status });
  }
}
