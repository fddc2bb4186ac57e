import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  findCaptures,
  parseSwiftDefinition,
  parseTypeScriptDeclaration,
  type ModuleSignature,
} from '../support/moduleSignatures';

const MODULES_DIRECTORY = path.join(__dirname, '../../modules');

const directoryNames = readdirSync(MODULES_DIRECTORY, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

describe.each(directoryNames)('modules/%s', (directoryName) => {
  const directory = path.join(MODULES_DIRECTORY, directoryName);

  function readSource(relativePath: string) {
    return readFileSync(path.join(directory, relativePath), 'utf8');
  }

  function readSources(extension: string) {
    const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
    return relativePaths
      .filter((relativePath) => relativePath.endsWith(extension))
      .map(readSource)
      .join('\n');
  }

  const swiftSources = readSources('.swift');
  const classNames = findCaptures(swiftSources, /\bclass (\w+): Module\b/g);

  it('lists every Swift module class in expo-module.config.json', () => {
    const config = JSON.parse(readSource('expo-module.config.json'));

    expect(new Set(config.apple.modules)).toEqual(new Set(classNames));
  });

  it('declares the same module classes in TypeScript and Swift', () => {
    const declaredNames = findCaptures(readSources('.ts'), /\bclass (\w+) extends NativeModule\b/g);

    expect(new Set(declaredNames)).toEqual(new Set(classNames));
  });

  it('emits exactly the events that its definitions list', () => {
    const emittedNames = findCaptures(
      swiftSources,
      /(?:\bevent:|\beventName =|sendEvent\()\s*"(\w+)"/g,
    );

    expect(new Set(emittedNames)).toEqual(parseSwiftDefinition(swiftSources).eventNames);
  });

  it.each(classNames)('declares %s as Swift defines it', (className) => {
    const declaration = parseTypeScriptDeclaration(readSource(`${className}.ts`));
    const definition = parseSwiftDefinition(readSource(`ios/${className}.swift`));

    expect(declaration).toEqual(definition);
  });
});

describe('signature parsers', () => {
  const expectedSignature: ModuleSignature = {
    moduleName: 'Counter',
    functions: {
      getCount: { argumentCount: 0, isAsync: false },
      addValues: { argumentCount: 2, isAsync: true },
    },
    propertyNames: new Set(['maxCount']),
    eventNames: new Set(['onChange', 'onReset']),
  };

  it('parses a Swift definition', () => {
    const source = `
      Name("Counter")
      Events("onChange", "onReset")
      Constant("maxCount") { 10 }
      Function("getCount") { count }
      // Function("resetCount") {}
      AsyncFunction("addValues") {
        (values: [String: Int], label: String?, promise: Promise) in
      }`;

    expect(parseSwiftDefinition(source)).toEqual(expectedSignature);
  });

  it('parses a TypeScript declaration', () => {
    const source = `
      type CounterEvents = { onChange(event: { count: number }): void; onReset: () => void };
      export declare class CounterModule extends NativeModule<CounterEvents> {
        readonly maxCount: number;
        getCount(): number;
        addValues(values: Record<string, number>, label: string | null): Promise<void>;
      }
      export const counterModule = requireOptionalNativeModule<CounterModule>('Counter');`;

    expect(parseTypeScriptDeclaration(source)).toEqual(expectedSignature);
  });
});
