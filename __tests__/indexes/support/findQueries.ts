import path from 'node:path';

import ts from 'typescript';

import {
  createFilter,
  createOrder,
  createQueryShape,
  DOCUMENT_ID_PATH,
  type Constraint,
  type QueryShape,
} from './queryShape';
import {AnalysisError, SourceTracer, type Origin} from './sourceTracer';

export interface QueryReport {
  queries: {location: string; query: QueryShape}[];
  /** One line for each query or constraint that could not be analysed. */
  errors: string[];
}

/** The calls that change which index a query needs. Those without a case in `evaluateConstraint` are errors. */
const INDEXED_CALLS = ['where', 'orderBy', 'limitToLast', 'aggregate', 'findNearest', 'sum', 'average'];
const NEUTRAL_CALLS = [
  'limit',
  'offset',
  'select',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
  'withConverter',
];

/** Returns a method's name, or the exported name of a function of the client SDK; otherwise ''. */
function getCallName(checker: ts.TypeChecker, {expression}: ts.CallExpression): string {
  if (ts.isPropertyAccessExpression(expression)) {
    return expression.name.text;
  }
  const declaration = checker.getSymbolAtLocation(expression)?.declarations?.[0];
  const isFromSdk =
    declaration &&
    ts.isImportSpecifier(declaration) &&
    declaration.parent.parent.parent.moduleSpecifier.getText().includes('firebase/firestore');
  return isFromSdk ? (declaration.propertyName ?? declaration.name).text : '';
}

function getReceiver({expression}: ts.CallExpression): ts.Expression | null {
  return ts.isPropertyAccessExpression(expression) ? expression.expression : null;
}

/** Evaluates expressions of both Firestore SDKs to every query shape that they can have. */
class QueryEvaluator {
  readonly evaluatedCalls = new Set<ts.Node>();

  constructor(private readonly tracer: SourceTracer) {}

  evaluateQuery(origin: Origin): QueryShape[] {
    return this.tracer.trace(origin).flatMap(({node, bindings}) => {
      if (!ts.isCallExpression(node)) {
        throw new AnalysisError(node);
      }
      const name = getCallName(this.tracer.checker, node);
      if (name === 'collection' || name === 'collectionGroup') {
        const scope = name === 'collection' ? 'COLLECTION' : 'COLLECTION_GROUP';
        return this.expandList(node.arguments, bindings)
          .flatMap(segments => this.evaluateString(segments[segments.length - 1]))
          .map(collectionPath => createQueryShape(path.posix.basename(collectionPath), scope));
      }
      const receiver = getReceiver(node);
      if (receiver === null && name !== 'query') {
        throw new AnalysisError(node);
      }
      const parts = receiver ? [receiver, node] : node.arguments;
      return this.expandList(parts, bindings).flatMap(([base, ...constraints]) =>
        constraints.reduce(
          (queries, constraint) => this.evaluateConstraint(constraint).flatMap(apply => queries.map(apply)),
          this.evaluateQuery(base),
        ),
      );
    });
  }

  private evaluateConstraint(origin: Origin): Constraint[] {
    return this.tracer.trace(origin).flatMap(({node, bindings}): Constraint[] => {
      if (!ts.isCallExpression(node)) {
        throw new AnalysisError(node);
      }
      this.evaluatedCalls.add(node);
      const name = getCallName(this.tracer.checker, node);
      if (name === 'where' || name === 'orderBy') {
        const [field, mode] = node.arguments;
        const modes = mode ? this.evaluateString({node: mode, bindings}) : ['asc'];
        const createConstraint = name === 'where' ? createFilter : createOrder;
        return this.evaluateString({node: field, bindings}).flatMap(fieldPath =>
          modes.map(modeName => createConstraint(fieldPath, modeName)),
        );
      }
      if (name === 'limitToLast' || NEUTRAL_CALLS.includes(name)) {
        return [query => ({...query, isReversed: query.isReversed || name === 'limitToLast'})];
      }
      throw new AnalysisError(node);
    });
  }

  private evaluateString(origin: Origin): string[] {
    const type = this.tracer.checker.getTypeAtLocation(origin.node);
    const members = type.isUnion() ? type.types : [type];
    if (!origin.bindings.size && members.every(member => member.isStringLiteral())) {
      return members.map(({value}) => value);
    }
    return this.tracer.trace(origin).map(({node}) => {
      if (ts.isStringLiteralLike(node)) {
        return node.text;
      }
      if (ts.isCallExpression(node) && getCallName(this.tracer.checker, node) === 'documentId') {
        return DOCUMENT_ID_PATH;
      }
      throw new AnalysisError(node);
    });
  }

  /** Returns each list of elements that `nodes` can stand for once its spreads are resolved. */
  private expandList(nodes: readonly ts.Expression[], bindings: Origin['bindings']): Origin[][] {
    return nodes.reduce<Origin[][]>(
      (lists, node) => {
        const tails = ts.isSpreadElement(node) ? this.expandSpread(node, bindings) : [[{node, bindings}]];
        return lists.flatMap(list => tails.map(tail => [...list, ...tail]));
      },
      [[]],
    );
  }

  private expandSpread({expression}: ts.SpreadElement, bindings: Origin['bindings']): Origin[][] {
    return this.tracer.trace({node: expression, bindings}).flatMap(array => {
      if (!ts.isArrayLiteralExpression(array.node)) {
        throw new AnalysisError(array.node);
      }
      return this.expandList(array.node.elements, array.bindings);
    });
  }
}

function getLocation(node: ts.Node): string {
  const file = node.getSourceFile();
  const {line} = file.getLineAndCharacterOfPosition(node.getStart());
  return `${path.relative(process.cwd(), file.fileName)}:${line + 1}`;
}

/** Returns every filtered or sorted query of the program, and an error for each that it cannot follow. */
export function findQueries(program: ts.Program): QueryReport {
  const tracer = new SourceTracer(program);
  const evaluator = new QueryEvaluator(tracer);
  const indexedCalls = tracer.calls.filter(call => INDEXED_CALLS.includes(getCallName(tracer.checker, call)));
  const report: QueryReport = {queries: [], errors: []};
  const chainCalls = indexedCalls.filter(getReceiver);
  const outerCalls = [
    ...tracer.calls.filter(call => !getReceiver(call) && getCallName(tracer.checker, call) === 'query'),
    ...chainCalls.filter(call => !chainCalls.some(other => other.pos === call.pos && other.end > call.end)),
  ];
  for (const call of outerCalls) {
    const location = getLocation(call);
    try {
      const queries = evaluator.evaluateQuery({node: call, bindings: new Map()});
      report.queries.push(...queries.map(query => ({location, query})));
    } catch (error) {
      if (!(error instanceof AnalysisError)) {
        throw error;
      }
      report.errors.push(`${location}: ${error.message}`);
    }
  }
  for (const call of indexedCalls.filter(call => !getReceiver(call) && !evaluator.evaluatedCalls.has(call))) {
    report.errors.push(`${getLocation(call)}: "${call.getText()}" is part of no analysed query`);
  }
  return report;
}
