import { parse } from '@bacons/xcode/json';
import { posix } from 'node:path';
import { readText } from './projectFiles';

export interface XcodeTarget {
  name: string;
  /** The files that the target compiles or copies as resources, relative to the repository's root. */
  memberPaths: string[];
  embeddedProducts: string[];
  scripts: string[];
  /** One entry for each build configuration. */
  buildSettings: Record<string, unknown>[];
}

/** The properties that are read here, of any kind of project object. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  children?: string[];
  files?: string[];
  fileRef: string;
  shellScript?: string;
  buildPhases: string[];
  buildConfigurationList: string;
  buildConfigurations: string[];
  buildSettings: Record<string, unknown>;
}

type ProjectObjects = Record<string, ProjectObject>;

function resolvePath(objects: ProjectObjects, id: string): string {
  const parentId = Object.keys(objects).find(candidateId =>
    objects[candidateId].children?.includes(id),
  );
  const directory = parentId ? resolvePath(objects, parentId) : 'ios';
  return posix.join(directory, objects[id].path ?? '');
}

function readTarget(
  objects: ProjectObjects,
  target: ProjectObject,
): XcodeTarget {
  const phases = target.buildPhases.map(id => objects[id]);
  const listFileIds = (...phaseKinds: string[]) =>
    phases
      .filter(phase => phaseKinds.includes(phase.isa))
      .flatMap(phase => phase.files ?? [])
      .map(id => objects[id].fileRef);
  return {
    name: target.name ?? '',
    memberPaths: listFileIds('PBXSourcesBuildPhase', 'PBXResourcesBuildPhase')
      // A localised resource is a group with one child for each language.
      .flatMap(id => objects[id].children ?? [id])
      .map(id => resolvePath(objects, id)),
    embeddedProducts: listFileIds('PBXCopyFilesBuildPhase').map(
      id => objects[id].path ?? '',
    ),
    scripts: phases.flatMap(phase => phase.shellScript ?? []),
    buildSettings: objects[
      target.buildConfigurationList
    ].buildConfigurations.map(id => objects[id].buildSettings),
  };
}

export function readXcodeTargets(): XcodeTarget[] {
  const project = parse(readText('ios/Tuiqiao.xcodeproj/project.pbxproj'));
  const objects = project.objects as unknown as ProjectObjects;
  return Object.values(objects)
    .filter(object => object.isa === 'PBXNativeTarget')
    .map(target => readTarget(objects, target));
}
