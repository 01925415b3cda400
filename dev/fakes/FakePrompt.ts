export type Responder<Request, Response> = (request: Request) => Response | Promise<Response>;

/** One kind of system prompt. Queued responses come first, then the responder answers. */
export class FakePrompt<Request, Response> {
  /** One entry for each time that the prompt was shown. */
  readonly requests: Request[] = [];
  private readonly responseQueue: (Response | Promise<Response>)[] = [];

  constructor(private responder: Responder<Request, Response>) {}

  setResponse(response: Response): void {
    this.responder = () => response;
  }

  queueResponses(...responses: Response[]): void {
    this.responseQueue.push(...responses);
  }

  /** Queues a response that stays open until the returned function supplies it. */
  hold(): (response: Response) => void {
    let resolveResponse: (response: Response) => void;
    this.responseQueue.push(
      new Promise((resolve) => {
        resolveResponse = resolve;
      }),
    );
    return (response) => resolveResponse(response);
  }

  async show(request: Request): Promise<Response> {
    this.requests.push(request);
    return this.responseQueue.shift() ?? this.responder(request);
  }
}
