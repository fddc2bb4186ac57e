import ts from 'typescript';

/** What JavaScript can observe of a native module. */
export interface ModuleSignature {
  moduleName: string | undefined;
  functions: Record<string, { argumentCount: number; isAsync: boolean }>;
  propertyNames: Set<string>;
  eventNames: Set<string>;
}

/** The first capture group of each match. */
export function findCaptures(source: string, pattern: RegExp): string[] {
  return Array.from(source.matchAll(pattern), (match) => match[1]);
}

/** Expo supplies a parameter of type Promise itself. */
function countSwiftArguments(parameterList: string): number {
  const typeNames = findCaptures(parameterList, /(?:^|,)\s*\w+:\s*([^,\s]+)/g);
  return typeNames.filter((typeName) => typeName !== 'Promise').length;
}

export function parseSwiftDefinition(swiftSource: string): ModuleSignature {
  const source = swiftSource.replace(/^\s*\/\/.*$/gm, '');
  const functions: ModuleSignature['functions'] = {};
  const functionPattern = /\b(Async)?Function\("(\w+)"\)\s*\{\s*(?:\(([^)]*)\))?/g;
  for (const [, asyncPrefix, name, parameterList = ''] of source.matchAll(functionPattern)) {
    functions[name] = {
      argumentCount: countSwiftArguments(parameterList),
      isAsync: asyncPrefix !== undefined,
    };
  }
  const eventLists = findCaptures(source, /\bEvents\(([^)]*)\)/g);

  return {
    moduleName: findCaptures(source, /\bName\("(\w+)"\)/g)[0],
    functions,
    propertyNames: new Set(findCaptures(source, /\b(?:Constant|Property)\("(\w+)"\)/g)),
    eventNames: new Set(findCaptures(eventLists.join(), /"(\w+)"/g)),
  };
}

function getMemberNames(members: readonly ts.NamedDeclaration[]): Set<string> {
  return new Set(members.flatMap((member) => member.name?.getText() ?? []));
}

/** The members of `Events` in `extends NativeModule<Events>`. */
function getEventMembers(moduleClass: ts.ClassDeclaration): readonly ts.TypeElement[] {
  const typeName = moduleClass.heritageClauses?.[0].types[0].typeArguments?.[0].getText();
  if (typeName === undefined) return [];
  const typeAliases = moduleClass.getSourceFile().statements.filter(ts.isTypeAliasDeclaration);
  const eventsType = typeAliases.find((alias) => alias.name.text === typeName)?.type;
  if (eventsType === undefined || !ts.isTypeLiteralNode(eventsType)) {
    throw new Error(`${typeName} must be an object type alias in the module's file`);
  }
  return eventsType.members;
}

export function parseTypeScriptDeclaration(source: string): ModuleSignature {
  const sourceFile = ts.createSourceFile('module.ts', source, ts.ScriptTarget.Latest, true);
  const moduleClass = sourceFile.statements.find(ts.isClassDeclaration);
  if (moduleClass === undefined) throw new Error('source declares no class');

  const functions: ModuleSignature['functions'] = {};
  for (const method of moduleClass.members.filter(ts.isMethodDeclaration)) {
    functions[method.name.getText()] = {
      argumentCount: method.parameters.length,
      isAsync: method.type?.getText().startsWith('Promise<') ?? false,
    };
  }

  return {
    moduleName: findCaptures(source, /requireOptionalNativeModule<\w+>\(\s*'(\w+)'/g)[0],
    functions,
    propertyNames: getMemberNames(moduleClass.members.filter(ts.isPropertyDeclaration)),
    eventNames: getMemberNames(getEventMembers(moduleClass)),
  };
}
