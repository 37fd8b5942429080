import type {Firestore} from 'firebase-admin/firestore';

export interface OperationCounts {
  /** As Firestore bills them: a missing document and an empty query count as one each. */
  readCount: number;
  /** Deletions included. */
  writeCount: number;
  receivedByteCount: number;
  sentByteCount: number;
}

/** The members of a gRPC call that are counted. */
interface CallProperties {
  methodDefinition: {
    path: string;
    requestSerialize(request: {writes?: unknown[]; documents?: unknown[]}): Buffer;
    responseDeserialize(bytes: Buffer): {document?: unknown};
  };
}

const QUERY_METHOD_PATTERN = /\/Run(Aggregation)?Query$/;

function createCounts(): OperationCounts {
  return {readCount: 0, writeCount: 0, receivedByteCount: 0, sentByteCount: 0};
}

/** Counts what one Admin SDK client sends and receives. Create it before the client's first request. */
export class OperationCounter {
  private counts = createCounts();

  constructor(firestore: Firestore) {
    firestore.settings({'grpc.callInvocationTransformer': (call: CallProperties) => this.observeCall(call)});
  }

  /** Returns the client's operations during `action`. */
  async countOperations(action: () => Promise<unknown>): Promise<OperationCounts> {
    this.counts = createCounts();
    await action();
    return {...this.counts};
  }

  private observeCall(call: CallProperties): CallProperties {
    const {counts} = this;
    const method = call.methodDefinition;
    let documentCount = 0;
    counts.readCount += QUERY_METHOD_PATTERN.test(method.path) ? 1 : 0;
    return {
      ...call,
      methodDefinition: {
        ...method,
        requestSerialize(request) {
          const bytes = method.requestSerialize(request);
          counts.sentByteCount += bytes.length;
          counts.readCount += request.documents?.length ?? 0;
          counts.writeCount += request.writes?.length ?? 0;
          return bytes;
        },
        responseDeserialize(bytes) {
          const response = method.responseDeserialize(bytes);
          counts.receivedByteCount += bytes.length;
          // The query's own read has paid for its first document.
          counts.readCount += response.document && documentCount++ > 0 ? 1 : 0;
          return response;
        },
      },
    };
  }
}
