import { findCaptures } from './projectFiles';

const KOTLIN_TYPES_BY_JAVA_TYPE: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
  void: 'Unit',
};

function formatSignature(name: string, types: string[], returnType: string) {
  return `${name}(${types.join(', ')}): ${returnType}`;
}

function splitParameters(parameters: string): string[] {
  return parameters
    .split(',')
    .map(parameter => parameter.trim())
    .filter(parameter => parameter !== '');
}

function convertJavaType(type: string): string {
  const nullableType = /^@Nullable (\w+)$/.exec(type)?.[1];
  return nullableType
    ? `${nullableType}?`
    : (KOTLIN_TYPES_BY_JAVA_TYPE[type] ?? type);
}

/** The abstract methods of a generated Java class, in the form that `listKotlinOverrides` returns. */
export function listJavaAbstractMethods(source: string): string[] {
  return Array.from(
    source.matchAll(/public abstract ([@\w ]+) (\w+)\(([^)]*)\);/g),
    ([, returnType, name, parameters]) =>
      formatSignature(
        name,
        splitParameters(parameters).map(parameter =>
          convertJavaType(parameter.replace(/ \w+$/, '')),
        ),
        convertJavaType(returnType),
      ),
  );
}

export function listKotlinOverrides(source: string): string[] {
  return Array.from(
    source.matchAll(/override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/g),
    ([, name, parameters, returnType = 'Unit']) =>
      formatSignature(
        name,
        splitParameters(parameters).map(parameter => parameter.split(': ')[1]),
        returnType,
      ),
  );
}

/** Instance methods, declared or defined, with their whitespace normalised. */
export function listObjectiveCMethods(source: string): string[] {
  return findCaptures(source, /^- (\([^;{]+)[;{]/gm).map(signature =>
    signature.replace(/\s+/g, ' ').replace(/\* /g, '*').trim(),
  );
}
