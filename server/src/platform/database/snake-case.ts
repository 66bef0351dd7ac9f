// Code names columns in camelCase, and the schema in snake_case. Kysely's CamelCasePlugin copies the whole
// syntax tree of every query to rename them, so here the compiler renames each identifier as it writes it.
import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

class CamelCaseResultsPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  toSnakeCase(identifier: string): string {
    return this.snakeCase(identifier);
  }
}

export const camelCaseResultsPlugin = new CamelCaseResultsPlugin({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(camelCaseResultsPlugin.toSnakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}
