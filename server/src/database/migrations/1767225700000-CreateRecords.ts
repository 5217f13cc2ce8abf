import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateRecords1767225700000 implements MigrationInterface {
  async up(runner: QueryRunner) {
    await runner.query(`
      CREATE TABLE "spaces" (
        "id" text NOT NULL,
        "user_id" text,
        "counter" bigint NOT NULL DEFAULT '0',
        CONSTRAINT "PK_dbe542974aca57afcb60709d4c8" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_dbe96808b5ffeb281a56f4b2b4" ON "spaces" ("user_id");
      CREATE TABLE "products" (
        "id" text COLLATE "C" NOT NULL,
        "space_id" text NOT NULL,
        "seq" bigint NOT NULL,
        "owner_id" text,
        "version" integer NOT NULL,
        "stamp" text NOT NULL,
        "stamps" json NOT NULL,
        "applied" json NOT NULL,
        "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "deleted" boolean NOT NULL,
        "name" text NOT NULL,
        "category" text NOT NULL,
        "abv" numeric,
        "size" numeric,
        "size_unit" text NOT NULL,
        "pack_count" integer NOT NULL,
        "price" numeric,
        "currency" text NOT NULL,
        "price_is_estimate" boolean NOT NULL,
        "barcode" text,
        "sources" text array NOT NULL,
        "allergens" text array NOT NULL,
        "merged_into" text,
        "distinct_from" text array,
        CONSTRAINT "CHK_471f0c27d7d89e87c133104f16" CHECK (size > 0 AND pack_count > 0 AND price >= 0),
        CONSTRAINT "CHK_3f2f566b0e86191623e61a14eb" CHECK (abv BETWEEN 0 AND 100),
        CONSTRAINT "CHK_10f140ea214e9c6cd9c42ec954" CHECK ("category" IN ('spirit', 'liqueur', 'wine', 'mixer', 'juice', 'syrup', 'other')),
        CONSTRAINT "PK_0806c755e0aca124e67c0cf6d7d" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_db54b818b80d14950527c7d017" ON "products" ("space_id", "seq");
      CREATE TABLE "recipes" (
        "id" text COLLATE "C" NOT NULL,
        "space_id" text NOT NULL,
        "seq" bigint NOT NULL,
        "owner_id" text,
        "version" integer NOT NULL,
        "stamp" text NOT NULL,
        "stamps" json NOT NULL,
        "applied" json NOT NULL,
        "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "deleted" boolean NOT NULL,
        "name" text NOT NULL,
        "method" text NOT NULL,
        "glass" text NOT NULL,
        "garnish" text NOT NULL,
        "dilution_pct" numeric NOT NULL,
        "serves" integer NOT NULL,
        "tags" text array NOT NULL,
        "origin" text NOT NULL,
        "source_url" text,
        "parent_id" text,
        "lines" json NOT NULL,
        "removed" json,
        CONSTRAINT "CHK_17642870ed1f46c4eea0912825" CHECK (serves > 0),
        CONSTRAINT "CHK_f6b223ba50699ce2e7523f64a0" CHECK (dilution_pct BETWEEN 0 AND 60),
        CONSTRAINT "CHK_09bfb654ff463ed4b195d6d84d" CHECK ("origin" IN ('manual', 'scan', 'ai', 'variation', 'import')),
        CONSTRAINT "PK_8f09680a51bf3669c1598a21682" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_622d7e999a5722f44807e9a695" ON "recipes" ("space_id", "seq");
      CREATE TABLE "sync_epoch" (
        "value" uuid NOT NULL,
        CONSTRAINT "PK_f0a761f9343afa95253085d0997" PRIMARY KEY ("value")
      );
      CREATE TABLE "lists" (
        "id" text COLLATE "C" NOT NULL,
        "space_id" text NOT NULL,
        "seq" bigint NOT NULL,
        "owner_id" text,
        "version" integer NOT NULL,
        "stamp" text NOT NULL,
        "stamps" json NOT NULL,
        "applied" json NOT NULL,
        "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "deleted" boolean NOT NULL,
        "name" text NOT NULL,
        "kind" text NOT NULL,
        "currency" text NOT NULL,
        "target_pour_cost_pct" numeric,
        "entries" json NOT NULL,
        "removed" json,
        CONSTRAINT "CHK_debafa1ad70446d23ab82d205c" CHECK (target_pour_cost_pct > 0 AND target_pour_cost_pct <= 100),
        CONSTRAINT "CHK_5192c7e421c4f800e8faaba46a" CHECK ("kind" IN ('list', 'menu')),
        CONSTRAINT "PK_268b525e9a6dd04d0685cb2aaaa" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_3363954dddaebedaf6b5f13d8c" ON "lists" ("space_id", "seq");
      CREATE TABLE "events" (
        "id" text COLLATE "C" NOT NULL,
        "space_id" text NOT NULL,
        "seq" bigint NOT NULL,
        "owner_id" text,
        "version" integer NOT NULL,
        "stamp" text NOT NULL,
        "stamps" json NOT NULL,
        "applied" json NOT NULL,
        "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "deleted" boolean NOT NULL,
        "name" text NOT NULL,
        "date" date NOT NULL,
        "currency" text NOT NULL,
        "guests" integer NOT NULL,
        "drinks_per_guest" numeric NOT NULL,
        "spare_pct" numeric NOT NULL,
        "expenses_include_ingredients" boolean NOT NULL,
        "mix" json NOT NULL,
        "expenses" json NOT NULL,
        "stock" json NOT NULL,
        "removed" json,
        CONSTRAINT "CHK_a89be8776f34745a2b9f71478b" CHECK (spare_pct BETWEEN 0 AND 100),
        CONSTRAINT "CHK_c20cfcbc8702f07768ad9f641f" CHECK (guests > 0 AND drinks_per_guest > 0),
        CONSTRAINT "PK_40731c7151fe4be3116e45ddf73" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_c15faf02229c08f17ef3abd734" ON "events" ("space_id", "seq");
      CREATE TABLE "preps" (
        "id" text COLLATE "C" NOT NULL,
        "space_id" text NOT NULL,
        "seq" bigint NOT NULL,
        "owner_id" text,
        "version" integer NOT NULL,
        "stamp" text NOT NULL,
        "stamps" json NOT NULL,
        "applied" json NOT NULL,
        "updated_at" TIMESTAMP WITH TIME ZONE NOT NULL,
        "deleted" boolean NOT NULL,
        "name" text NOT NULL,
        "type" text NOT NULL,
        "method" text NOT NULL,
        "yield_ml" numeric NOT NULL,
        "container_ml" numeric NOT NULL,
        "shelf_life_days" integer,
        "abv" numeric,
        "lines" json NOT NULL,
        "removed" json,
        CONSTRAINT "CHK_7d34cd1a6b56dad08d96fac473" CHECK (yield_ml > 0 AND container_ml > 0 AND shelf_life_days > 0),
        CONSTRAINT "CHK_0fbdcfeaba01f567f21823bdff" CHECK (abv BETWEEN 0 AND 100),
        CONSTRAINT "CHK_d39086e8d057312b34c26312f6" CHECK ("type" IN ('syrup', 'cordial', 'infusion', 'other')),
        CONSTRAINT "PK_1a429bf1e6fecb54c102e00b049" PRIMARY KEY ("id")
      );
      CREATE INDEX "IDX_c57b889a95e22a45177e951687" ON "preps" ("space_id", "seq");
      ALTER TABLE "spaces" ADD CONSTRAINT "FK_dbe96808b5ffeb281a56f4b2b42"
        FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE;
      ALTER TABLE "products" ADD CONSTRAINT "FK_f296fdf8e93e0ca800564d9ab65"
        FOREIGN KEY ("space_id") REFERENCES "spaces"("id") ON DELETE CASCADE;
      ALTER TABLE "recipes" ADD CONSTRAINT "FK_f4885303dce9acb518e5c5e4688"
        FOREIGN KEY ("space_id") REFERENCES "spaces"("id") ON DELETE CASCADE;
      ALTER TABLE "lists" ADD CONSTRAINT "FK_6c89d3b5bb9e8c0c00c0bec57ee"
        FOREIGN KEY ("space_id") REFERENCES "spaces"("id") ON DELETE CASCADE;
      ALTER TABLE "events" ADD CONSTRAINT "FK_6250c2b994c6e51ddf775838f8d"
        FOREIGN KEY ("space_id") REFERENCES "spaces"("id") ON DELETE CASCADE;
      ALTER TABLE "preps" ADD CONSTRAINT "FK_73d3ac2c4f70ca5c9cbc145a01b"
        FOREIGN KEY ("space_id") REFERENCES "spaces"("id") ON DELETE CASCADE;
      INSERT INTO sync_epoch VALUES (gen_random_uuid());
    `);
  }

  async down(runner: QueryRunner) {
    await runner.query(
      'DROP TABLE products, preps, recipes, lists, events, spaces, sync_epoch',
    );
  }
}
