import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as ts from 'typescript';

const ROOT = path.resolve(__dirname, '..');
const readSource = (filePath) => readFileSync(path.join(ROOT, filePath), 'utf8');
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const sortUnique = (values) => [...new Set(values)].sort();

function readNativeSources(moduleName, extension) {
  return readdirSync(path.join(ROOT, 'modules', moduleName), { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => readSource(path.join('modules', moduleName, filePath)))
    .join('\n');
}

function parseTypeScript(filePath) {
  return ts.createSourceFile(filePath, readSource(filePath), ts.ScriptTarget.Latest, true);
}

function findNodes(node, isMatch) {
  return [
    ...(isMatch(node) ? [node] : []),
    ...node.getChildren().flatMap((child) => findNodes(child, isMatch)),
  ];
}

const findType = (filePath, typeName) =>
  findNodes(parseTypeScript(filePath), ts.isTypeAliasDeclaration).find((node) => node.name.text === typeName);
const listFieldNames = (node) => findNodes(node, ts.isPropertySignature).map((field) => field.name.getText());
const listStringLiterals = (node) => findNodes(node, ts.isStringLiteral).map((literal) => literal.text);

const PRIMITIVES_BY_NATIVE_TYPE = {
  Int: 'number',
  Double: 'number',
  String: 'string',
  URL: 'string',
  Bool: 'boolean',
  Boolean: 'boolean',
};

/** Both sides produce entries such as "async copyFile(number, string, string)". */
function listDeclaredFunctions(interfacePath) {
  const declaration = findNodes(parseTypeScript(interfacePath), ts.isInterfaceDeclaration)[0];
  return declaration.members
    .filter((method) => method.name.text !== 'addListener')
    .map((method) => {
      const prefix = method.type.getText().startsWith('Promise<') ? 'async' : 'sync';
      return `${prefix} ${method.name.text}(${method.parameters.map(({ type }) => type.getText()).join(', ')})`;
    })
    .sort();
}

function listNativeFunctions(source) {
  return [...source.matchAll(/\b(Async)?Function(?:<\w+>)?\("(\w+)"\) \{(.*)/g)]
    .map(([, asyncPrefix, name, signature]) => {
      const types = listMatches(signature.split('->')[0], /\w+: (\w+)/g).filter((type) => type !== 'Promise');
      const primitives = types.map((type) => PRIMITIVES_BY_NATIVE_TYPE[type]);
      return `${asyncPrefix ? 'async' : 'sync'} ${name}(${primitives.join(', ')})`;
    })
    .sort();
}

/** Both sides produce entries such as "onTaskStop(reason)". */
function listDeclaredEvents(interfacePath, nativeName) {
  return findType(interfacePath, `${nativeName}Events`)
    .type.members.map(({ name, type }) => {
      const payload =
        type.getText() === 'KeyPress' ? findType('src/services/hardwareKeyboard.ts', 'KeyPress') : type;
      return `${name.text}(${listFieldNames(payload).join(', ')})`;
    })
    .sort();
}

const listDictionaryKeys = (text) => listMatches(text, /"(\w+)"(?::| to) /g);

function listSentEvents(source) {
  const calls = [...source.matchAll(/sendEvent\("(\w+)", (.*)/g)];
  return sortUnique(calls.map(([, name, payload]) => `${name}(${listDictionaryKeys(payload).join(', ')})`));
}

const MODULES = [
  ['external-storage', 'ExternalStorage', 'externalStorageModule.ts'],
  ['hardware-keyboard', 'HardwareKeyboard', 'hardwareKeyboardModule.ts'],
  ['video-exporter', 'VideoExporter', 'videoExporterModule.ts'],
];

describe.each(['.swift', '.kt'])('%s', (extension) => {
  describe.each(MODULES)('%s', (moduleName, nativeName, interfaceName) => {
    const interfacePath = `modules/${moduleName}/${interfaceName}`;
    const source = readNativeSources(moduleName, extension);

    test('has the name that TypeScript requires', () => {
      expect(listMatches(source, /\sName\("(\w+)"\)/g)).toEqual([nativeName]);
      expect(readSource(interfacePath)).toContain(`>('${nativeName}')`);
    });

    test('defines the declared functions with the same parameter types', () => {
      expect(listNativeFunctions(source)).toEqual(listDeclaredFunctions(interfacePath));
    });

    test('sends the declared events with the same fields', () => {
      expect(listSentEvents(source)).toEqual(listDeclaredEvents(interfacePath, nativeName));
    });

    test('registers every event that it sends', () => {
      const registeredNames = listMatches(listMatches(source, /\sEvents\((.*)\)/g).join(), /"(\w+)"/g);
      expect(registeredNames.sort()).toEqual(sortUnique(listMatches(source, /sendEvent\("(\w+)"/g)));
    });
  });

  test('external-storage returns the fields of ExternalDirectory and ExternalEntry', () => {
    const expectedNames = [
      findType('src/services/externalStorage.ts', 'ExternalDirectory'),
      findType('src/services/externalStorage.ts', 'ExternalEntry'),
    ].flatMap(listFieldNames);
    const source = readNativeSources('external-storage', extension).replace(/sendEvent.*/g, '');

    expect(listDictionaryKeys(source).sort()).toEqual(expectedNames.sort());
  });

  test('hardware-keyboard names the keys that are not characters', () => {
    const keyNames = listMatches(readNativeSources('hardware-keyboard', extension), /(?::| to) "(\w+)",/g);

    expect(keyNames).toEqual(['Space', 'ArrowLeft', 'ArrowRight', 'Escape']);
  });

  describe('video-exporter', () => {
    const source = readNativeSources('video-exporter', extension);
    const planTypes = [
      parseTypeScript('src/domain/export/segmentPlan.ts'),
      parseTypeScript('src/domain/overlay/drawCommand.ts'),
      findType('src/domain/math/geometry.ts', 'Point'),
      findType('src/domain/math/geometry.ts', 'Size'),
    ];

    test('reads exactly the fields of SegmentPlan', () => {
      const readNames =
        extension === '.swift'
          ? listMatches(listMatches(source, /struct \w+: Decodable \{([^}]*)/g).join(), /let (\w+):/g)
          : listMatches(source, /\.(?:get|opt|read)\w*\("(\w+)"\)/g);

      expect(sortUnique(readNames)).toEqual(sortUnique(planTypes.flatMap(listFieldNames)));
    });

    test('handles every command type, segment type and text anchor', () => {
      const values = ['PathCommand', 'TextCommand', 'PathSegment'].flatMap((typeName) =>
        listStringLiterals(findType('src/domain/overlay/drawCommand.ts', typeName)),
      );

      expect(values).toHaveLength(9);
      expect(values.filter((value) => !new RegExp(`"${value}"(:| ->| to )`).test(source))).toEqual([]);
    });

    test('reports only declared stop reasons', () => {
      const reasons = listMatches(source, /(?:stopTask\(|"reason": )"(\w+)"/g);

      expect(reasons).toContain('expired');
      expect(listStringLiterals(findType('src/services/backgroundTask.ts', 'TaskStopReason'))).toEqual(
        expect.arrayContaining(reasons),
      );
    });
  });
});
