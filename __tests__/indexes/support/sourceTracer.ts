import ts from 'typescript';

/** The arguments of the calls that are being followed, by parameter. */
export type Bindings = ReadonlyMap<ts.Node, Origin>;

export interface Origin {
  node: ts.Expression;
  bindings: Bindings;
}

export class AnalysisError extends Error {
  constructor(node: ts.Node) {
    super(`cannot analyse "${node.getText().replace(/\s+/g, ' ').slice(0, 80)}"`);
  }
}

function findNodes<Node extends ts.Node>(root: ts.Node, isMatch: (node: ts.Node) => node is Node): Node[] {
  const matches: Node[] = [];
  const visitNode = (node: ts.Node) => {
    if (isMatch(node)) {
      matches.push(node);
    }
    node.forEachChild(visitNode);
  };
  visitNode(root);
  return matches;
}

/** Follows an expression back through variables, parameters, properties, conditions and the project's functions. */
export class SourceTracer {
  readonly checker: ts.TypeChecker;
  readonly calls: ts.CallExpression[];

  constructor(program: ts.Program) {
    this.checker = program.getTypeChecker();
    this.calls = program
      .getSourceFiles()
      .filter(file => !file.isDeclarationFile)
      .flatMap(file => findNodes(file, ts.isCallExpression));
  }

  /** Returns each literal or library call that the expression can evaluate to, or throws an AnalysisError. */
  trace({node, bindings}: Origin): Origin[] {
    const traceAll = (...nodes: ts.Expression[]) =>
      nodes.flatMap(child => this.trace({node: child, bindings}));
    if (
      ts.isParenthesizedExpression(node) ||
      ts.isAsExpression(node) ||
      ts.isSatisfiesExpression(node) ||
      ts.isNonNullExpression(node)
    ) {
      return traceAll(node.expression);
    }
    if (ts.isConditionalExpression(node)) {
      return traceAll(node.whenTrue, node.whenFalse);
    }
    if (ts.isIdentifier(node)) {
      return this.traceDeclaration(this.getDeclaration(node), {node, bindings});
    }
    if (ts.isPropertyAccessExpression(node)) {
      return this.traceProperty(traceAll(node.expression), node.name.text);
    }
    if (ts.isElementAccessExpression(node)) {
      return this.traceProperty(traceAll(node.expression), null);
    }
    const callee = ts.isCallExpression(node) && this.getFunction(node);
    return callee ? this.traceResult(callee, node, bindings) : [{node, bindings}];
  }

  private getDeclaration(name: ts.Node): ts.Declaration | undefined {
    const symbol = ts.isShorthandPropertyAssignment(name.parent)
      ? this.checker.getShorthandAssignmentValueSymbol(name.parent)
      : this.checker.getSymbolAtLocation(name);
    const isAlias = symbol && symbol.flags & ts.SymbolFlags.Alias;
    return (isAlias ? this.checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  }

  /** Returns the project's function or method that `call` invokes by name. */
  private getFunction({expression}: ts.CallExpression): ts.FunctionLikeDeclaration | undefined {
    const declaration = this.getDeclaration(expression);
    const target =
      declaration && ts.isVariableDeclaration(declaration) ? declaration.initializer : declaration;
    return target && ts.isFunctionLike(target) && 'body' in target && target.body ? target : undefined;
  }

  private traceResult(
    callee: ts.FunctionLikeDeclaration,
    call: ts.CallExpression,
    bindings: Bindings,
  ): Origin[] {
    const calleeBindings = new Map(bindings);
    callee.parameters.forEach((parameter, index) => {
      calleeBindings.set(parameter, {node: this.getArgument(call, parameter, index), bindings});
    });
    const body = callee.body as ts.ConciseBody;
    const results = ts.isBlock(body)
      ? findNodes(body, ts.isReturnStatement)
          .filter(statement => ts.findAncestor(statement, ts.isFunctionLike) === callee)
          .flatMap(({expression}) => expression ?? [])
      : [body];
    return results.flatMap(node => this.trace({node, bindings: calleeBindings}));
  }

  private getArgument(
    call: ts.CallExpression,
    parameter: ts.ParameterDeclaration,
    index: number,
  ): ts.Expression {
    return parameter.dotDotDotToken
      ? ts.factory.createArrayLiteralExpression(call.arguments.slice(index))
      : (call.arguments[index] ?? parameter.initializer ?? ts.factory.createArrayLiteralExpression());
  }

  private traceDeclaration(declaration: ts.Node | undefined, use: Origin): Origin[] {
    if (declaration && ts.isBindingElement(declaration) && ts.isObjectBindingPattern(declaration.parent)) {
      const objects = this.traceDeclaration(declaration.parent.parent, use);
      return this.traceProperty(objects, (declaration.propertyName ?? declaration.name).getText());
    }
    if (declaration && ts.isParameter(declaration)) {
      return this.listArguments(declaration, use).flatMap(origin => this.trace(origin));
    }
    if (declaration && ts.isVariableDeclaration(declaration) && declaration.initializer) {
      const values = [declaration.initializer, ...this.listAssignedValues(declaration, use.node)];
      return values.flatMap(node => this.trace({node, bindings: use.bindings}));
    }
    throw new AnalysisError(use.node);
  }

  /** Returns the bound argument of `parameter`, or else its argument in every call of its function. */
  private listArguments(parameter: ts.ParameterDeclaration, use: Origin): Origin[] {
    const boundArgument = use.bindings.get(parameter);
    if (boundArgument) {
      return [boundArgument];
    }
    const owner = parameter.parent;
    const calls = this.calls.filter(
      call => this.getFunction(call) === owner && !ts.findAncestor(call, node => node === owner),
    );
    if (calls.length === 0) {
      throw new AnalysisError(use.node);
    }
    const index = owner.parameters.indexOf(parameter);
    return calls.map(call => ({node: this.getArgument(call, parameter, index), bindings: new Map()}));
  }

  /** Returns the right side of each assignment to `variable` that precedes `use`. */
  private listAssignedValues(variable: ts.VariableDeclaration, use: ts.Node): ts.Expression[] {
    return findNodes(variable.getSourceFile(), ts.isBinaryExpression)
      .filter(({operatorToken, end}) => operatorToken.kind === ts.SyntaxKind.EqualsToken && end <= use.pos)
      .filter(({left}) => ts.isIdentifier(left) && this.getDeclaration(left) === variable)
      .map(({right}) => right);
  }

  /** A null `name` stands for a computed key, and selects every property. */
  private traceProperty(objects: Origin[], name: string | null): Origin[] {
    return objects.flatMap(({node, bindings}) => {
      const properties = ts.isObjectLiteralExpression(node)
        ? node.properties.filter(property => name === null || property.name?.getText() === name)
        : [];
      if (properties.length === 0) {
        throw new AnalysisError(node);
      }
      return properties.flatMap(property => {
        if (ts.isPropertyAssignment(property)) {
          return this.trace({node: property.initializer, bindings});
        }
        if (ts.isShorthandPropertyAssignment(property)) {
          return this.trace({node: property.name, bindings});
        }
        throw new AnalysisError(property);
      });
    });
  }
}
